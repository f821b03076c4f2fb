import { Zip, ZipPassThrough } from 'fflate';

import { readPlanFile } from '@/core/readers/plan/read-plan-file';

import { planXml } from '../../../../dev/demo/plan-xml';
import { documentXml, edited, folderOf, GIF, zipOf } from '../../../support/arinc-documents';

const accented = planXml({ remarks: ['MALMÖ -5 °C'] });

test.each([
  ['UTF-8', Buffer.from(accented)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${accented}`)],
  ['UTF-16', Buffer.from(`\ufeff${accented}`, 'utf16le')],
  ['declared Latin-1', Buffer.from(edited(accented, ['UTF-8', 'ISO-8859-1']), 'latin1')],
])('a plan saved as %s keeps its accents', (_, bytes) => {
  expect(readPlanFile(bytes).document.plan.remarks).toEqual(['MALMÖ -5 °C']);
});

test('the plan in a flight folder is found by its content and not its name', () => {
  const folder = folderOf({
    'FlightPlan.xml': documentXml('FlightPlanAtcIcao', ''),
    'a.gif': GIF,
    'x-std': planXml(),
  });
  expect(readPlanFile(folder).xml).toBe(planXml());
});

test('a folder that was unpacked and zipped again on a Mac is read', () => {
  const zip = zipOf({ 'trip/': '', 'trip/ofp.xml': planXml(), '__MACOSX/trip/._ofp.xml': '\0\u0005' });
  expect(readPlanFile(zip).xml).toBe(planXml());
});

test('a folder that was written as a stream, with sizes after the data, is read', () => {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const member = new ZipPassThrough('F.dat');
  zip.add(member);
  member.push(zipOf({ 'ofp.xml': planXml() }), true);
  zip.end();
  expect(readPlanFile(Buffer.concat(chunks)).xml).toBe(planXml());
});

test("the newest of a flight's plans in a folder is the one read", () => {
  const newer = planXml({ ofpNumber: '2', computedUtc: '2027-01-15T08:30:00.000Z' });
  expect(readPlanFile(folderOf({ 'a.xml': planXml(), 'b.xml': newer })).xml).toBe(newer);
});

test('a folder with two flights is refused, naming both', () => {
  const folder = folderOf({ 'a.xml': planXml(), 'b.xml': planXml({ flightNumber: 'CK102' }) });
  expect(() => readPlanFile(folder)).toThrow(/more than one flight: CK101 .*, CK102 /);
});

test('a folder with no plan is refused', () => {
  expect(() => readPlanFile(folderOf({ 'a.gif': GIF }))).toThrow(
    'Invalid flight plan file\nThe folder holds no ARINC 633 flight plan.',
  );
});

test('a damaged plan in a folder is refused with its own cause', () => {
  const folder = folderOf({ 'ofp.xml': planXml().slice(0, 2000) });
  expect(() => readPlanFile(folder)).toThrow(/^Invalid flight plan file\nThe XML is damaged or cut short/);
});

test('a folder that was cut short is refused', () => {
  expect(() => readPlanFile(folderOf({ 'ofp.xml': planXml() }).slice(0, -40))).toThrow('cut short');
});
