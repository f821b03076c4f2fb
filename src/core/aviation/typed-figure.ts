import { z } from 'zod';

import { formatFigure } from '@/core/aviation/figures';

// 60000, or groups of three with one separator throughout: 60 000, 60,000, 60'000
const WHOLE = /^(\d+|[1-9]\d{0,2}([\s,'’])\d{3}(\2\d{3})*)$/;

// 60.000 is sixty to some pilots and sixty thousand to others.
const POINT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;

const FRACTION = /^\d[\d\s,]*[.,]\d*$|^[.,]\d+$/;

type TypedFigureSchema = z.ZodType<number, string>;

function errorIn(text: string, unit: string, max: number): string {
  if (POINT_BEFORE_THREE_DIGITS.test(text)) return 'Leave out the point: it could mean decimals or thousands';
  if (!WHOLE.test(text) && FRACTION.test(text)) return `Enter whole ${unit}, with no decimals`;
  return `Enter whole ${unit} from 0 to ${formatFigure(max)}`;
}

// Typed text to a whole number. Text that could mean two different numbers is refused, never guessed.
export function typedFigureSchema(unit: string, max: number): TypedFigureSchema {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const figure = Number(text.replace(/\D/g, ''));
      if (WHOLE.test(text) && figure <= max) return figure;
      context.addIssue({ code: 'custom', message: errorIn(text, unit, max) });
      return z.NEVER;
    });
}

// A blank field is null, never 0.
export function blankOr<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
