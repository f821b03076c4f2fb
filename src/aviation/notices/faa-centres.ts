const MAINLAND_CENTRE = /^Z(?:AB|AK|AU|BW|DC|DV|FW|HU|ID|JX|KC|LA|LC|MA|ME|MP|NY|OA|OB|SE|TL|WY)$/;
const OTHER_CENTRES: Partial<Record<string, string>> = { ZAN: 'PAZA', ZHN: 'PHZH', ZSU: 'TJZS', ZUA: 'PGZU' };

// The FAA names a FIR by its control centre: ZNY is KZNY. Null for any other code, such as an airfield's.
export function firOfCentre(code: string): string | null {
  return MAINLAND_CENTRE.test(code) ? `K${code}` : (OTHER_CENTRES[code] ?? null);
}
