import { compact } from 'es-toolkit';
import { z } from 'zod';

import { asForecast, type DownloadRecord } from './download';

const words = z.string().trim().nullish();
const time = z.union([z.string(), z.number()]).nullish();

// A METAR's entry may bring its airfield's TAF along.
const noaaSchema = z.object({
  rawOb: words,
  rawTAF: words,
  rawTaf: words,
  rawSigmet: words,
  rawAirSigmet: words,
  cwaText: words,
  obsTime: time,
  issueTime: time,
  validTimeFrom: time,
});

// The FAA's NOTAM API
const faaSchema = z.object({
  notam: z.object({
    number: words,
    type: words,
    icaoLocation: words,
    location: words,
    effectiveStart: words,
    effectiveEnd: words,
    schedule: words,
    text: words,
  }),
  notamTranslation: z.array(z.object({ simpleText: words, formattedText: words })).nullish(),
});

// The last two are from the FAA's NOTAM Search.
const entrySchema = noaaSchema.extend({
  coreNOTAMData: faaSchema.nullish(),
  traditionalMessage: words,
  icaoMessage: words,
});

// GeoJSON keeps the same fields one level down.
const featureSchema = z.union([
  z.object({ properties: entrySchema }).transform(({ properties }) => properties),
  entrySchema,
]);

type FaaNotam = z.infer<typeof faaSchema>;

// 2027-01-10T12:00:00.000Z -> 2027-01-10 12:00. PERM and a closing EST stay.
function notamTime(written: string | null | undefined): string {
  return (written ?? '').replace(/T(\d\d:\d\d)[\d:.]*Z?/, ' $1');
}

// Some notices come with no whole message, only its items.
function fromItems(notam: FaaNotam['notam']): string {
  return compact([
    `${notam.number} NOTAM${notam.type ?? 'N'}`,
    `A) ${notam.icaoLocation ?? notam.location ?? ''} B) ${notamTime(notam.effectiveStart)} C) ${notamTime(notam.effectiveEnd)}`,
    notam.schedule && `D) ${notam.schedule}`,
    `E) ${notam.text ?? ''}`,
  ]).join('\n');
}

// The domestic form is the original. Its ICAO translation may lack the number and have older dates.
function faaMessage({ notam, notamTranslation }: FaaNotam): string {
  const forms = compact([
    ...(notamTranslation ?? []).flatMap((form) => [form.simpleText, form.formattedText]),
    notam.text,
  ]);
  const whole =
    forms.find((text) => text.startsWith('!')) ?? forms.find((text) => /^Q\)|^\S+ NOTAM[NRC]\b/.test(text));
  if (!whole) return fromItems(notam);
  return whole.startsWith('Q)') && notam.number
    ? `${notam.number} NOTAM${notam.type ?? 'N'}\n${whole}`
    : whole;
}

// An entry with no message that we know gives a record with no text, which is then listed as a problem.
export function recordsOf(json: unknown): DownloadRecord[] {
  const entry = featureSchema.safeParse(json).data ?? {};
  const forecast = entry.rawTAF || entry.rawTaf;
  const texts = compact([
    entry.rawOb || entry.rawSigmet || entry.rawAirSigmet || entry.cwaText,
    forecast && asForecast(forecast),
    entry.coreNOTAMData && faaMessage(entry.coreNOTAMData),
    entry.traditionalMessage?.startsWith('!')
      ? entry.traditionalMessage
      : entry.icaoMessage || entry.traditionalMessage,
  ]);
  const stated = entry.obsTime ?? entry.issueTime ?? entry.validTimeFrom;
  // A number counts seconds.
  const sent = typeof stated === 'number' ? stated * 1000 : stated;
  return texts.length > 0 ? texts.map((text) => ({ text, time: sent })) : [{ text: '' }];
}
