import { range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { readPlan } from '@/core/readers/plan/read-plan';
import { checkFileSize, readPlanFile } from '@/core/readers/plan/read-plan-file';

import { planXml } from '../../../../dev/demo/plan-xml';
import { contentOf, edited, folderOf, PDF, zipOf } from '../../../support/arinc-documents';

const MEGABYTE = 1024 * 1024;

const planWithWaypoints = (count: number) =>
  planXml({ waypoints: range(count).map((minutes) => ({ ident: 'FIX', minutes })) });
const planNested = (levels: number, parent = '<Remarks>') =>
  edited(planXml(), [parent, `$&${'<a>'.repeat(levels)}${'</a>'.repeat(levels)}`]);
const notes = (count: number) => Object.fromEntries(range(count).map((index) => [`${index}.txt`, 'NIL']));

// Rewrites the unpacked size that the zip's directory states for its last member.
function claiming(sizeBytes: number, zip: Uint8Array) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test('a file over 20 MB is refused by its size alone', () => {
  expect(() => checkFileSize(20 * MEGABYTE + 1)).toThrow(
    'Invalid flight plan file\nThe file is over the limit of 20 MB.',
  );
});

test('a file of exactly 20 MB is let through', () => {
  expect(() => checkFileSize(20 * MEGABYTE)).not.toThrow();
});

test('a document over 20 MB is not published', () => {
  expect(contentOf(Buffer.concat([PDF], 20 * MEGABYTE + 1))).toMatchObject({
    charts: [],
    problems: ['The file is over the limit of 20 MB.'],
  });
});

test('XML over 5 MB is refused', () => {
  expect(() => readPlan(planXml().padEnd(5 * MEGABYTE + 1))).toThrow('over the limit of 5 MB');
});

test('2,000 waypoints are read', () => {
  expect(readPlan(planWithWaypoints(2000)).waypoints).toHaveLength(2000);
});

test('2,001 waypoints are refused', () => {
  expect(() => readPlan(planWithWaypoints(2001))).toThrow('over the limit of 2,000 waypoints');
});

test('64 levels are read', () => {
  expect(readPlan(planNested(62)).header.flightNumber).toBe('CK101');
});

test('65 levels are refused', () => {
  expect(() => readPlan(planNested(63))).toThrow('limit of 64 levels');
});

test('levels count inside elements that are not read', () => {
  expect(() => readPlan(planNested(62, 'waypointId="ALDER">'))).toThrow('limit of 64 levels');
});

test('entity definitions are refused', () => {
  const xml = edited(planXml(), ['<FlightPlan ', '<!DOCTYPE FlightPlan [<!ENTITY a "aaaa">]>$&']);
  expect(() => readPlan(xml)).toThrow('entity definitions');
});

test('a folder of 500 files is read', () => {
  expect(readPlanFile(zipOf({ ...notes(499), 'ofp.xml': planXml() })).xml).toBe(planXml());
});

test('the files of every zip in a folder count towards the 500', () => {
  const folder = zipOf({ 'a.dat': zipOf(notes(250)), 'b.dat': zipOf(notes(250)) });
  expect(() => readPlanFile(folder)).toThrow('over the limit of 500 files');
});

test('a folder that would unpack to over 100 MB is refused', () => {
  const folder = zipOf({ 'F.dat': claiming(100 * MEGABYTE, zipOf({ 'ofp.xml': planXml() })) });
  expect(() => readPlanFile(folder)).toThrow('Unpacked, the folder is over the limit of 100 MB.');
});

test('a zip that understates a size is stopped when the file outgrows it', () => {
  const zip = claiming(100, zipOf({ 'ofp.xml': new Uint8Array(MEGABYTE) }));
  expect(() => readPlanFile(zip)).toThrow('ofp.xml unpacks to more than the zip says.');
});

test('a figure that was corrupted inside a zip is refused and not misread', () => {
  const zip = Buffer.from(zipSync({ 'ofp.xml': strToU8(planXml()) }, { level: 0 }));
  zip.write('>87000<', zip.indexOf('>77000<'));
  expect(() => readPlanFile(zip)).toThrow('ofp.xml is damaged in the zip.');
});

test('a zip with a password says so', () => {
  const zip = Buffer.from(folderOf({ 'ofp.xml': planXml() }));
  zip[zip.lastIndexOf('PK\x01\x02') + 8] |= 1;
  expect(() => readPlanFile(zip)).toThrow('The zip needs a password.');
});
