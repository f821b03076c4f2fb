import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';

import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { instantOf } from '@/core/readers/files/xml-values';

type Parser<Value> = (text: string) => Value;

export function checkedBy<Value>(schema: z.ZodType<Value>, advice: string): Parser<Value> {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(advice);
    return result.data;
  };
}

export function inCapitals<Value>(parse: Parser<Value>): Parser<Value> {
  return (text) => parse(text.toUpperCase());
}

// For an option with several values, parted by spaces or commas
export function listOf<Value>(parse: Parser<Value>): (text: string, earlier?: Value[]) => Value[] {
  return (text, earlier = []) => {
    const values = text.split(/[\s,]+/).filter(Boolean);
    if (values.length === 0) throw new InvalidArgumentError('It is empty.');
    return [...earlier, ...values.map(parse)];
  };
}

// A script's unset variable must not pass for "any flight" or "this folder".
export function refuseEmptyValues(command: Command): void {
  const given = [
    ...command.options.map((option) => [option.long, command.getOptionValue(option.attributeName())]),
    ...command.registeredArguments.map((argument, index) => [
      `<${argument.name()}>`,
      command.processedArgs[index],
    ]),
  ];
  for (const [name, value] of given) {
    if ([value].flat().some((text) => typeof text === 'string' && !text.trim()))
      throw new Refusal(`${name} is empty.`);
  }
}

export const parseDate = checkedBy(z.iso.date(), 'Write a date like 2027-01-15.');

// A time with no zone is UTC.
export function parseTime(text: string): Instant | null {
  try {
    return instantOf(text.trim().toUpperCase());
  } catch {
    throw new InvalidArgumentError('Write a UTC time like 2027-01-15T18:00Z.');
  }
}
