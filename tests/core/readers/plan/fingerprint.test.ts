import { fingerprintOf } from '@/core/readers/plan/fingerprint';

import { planXml } from '../../../../dev/demo/plan-xml';
import { edited } from '../../../support/arinc-documents';

const xml = planXml({ remarks: ['De-ice & check'] });

test.each([
  ['line ends', xml.replaceAll('\n', '\r\n')],
  ['indentation', xml.replace(/>\s+</g, '><')],
  ['the time that it was sent', edited(xml, [/timestamp="[^"]*"/, 'timestamp="2027-01-15T09:59:00Z"'])],
  ['the order of attributes', edited(xml, [/(sequenceId="\d+") (waypointId="\w+")/g, '$2 $1'])],
  ['a namespace prefix', edited(xml, [/<(\/?)(?=[A-Z])/g, '<$1a:'], ['xmlns=', 'xmlns:a='])],
  ['an envelope', `<Envelope>${xml.slice(xml.indexOf('<FlightPlan'))}<Weather>Rain</Weather></Envelope>`],
  ['a comment', edited(xml, ['<Waypoints>', '<Waypoints><!-- checked -->'])],
  ['CDATA', edited(xml, ['De-ice &amp; check', 'De-ice <![CDATA[& check]]>'])],
])('a plan is the same whatever %s', (_case, saved) => {
  expect(fingerprintOf(saved)).toBe(fingerprintOf(xml));
});

test.each([
  ['a figure', edited(xml, ['>60000<', '>60001<'])],
  ['an attribute', edited(xml, ['flightPlanId="1"', 'flightPlanId="2"'])],
  ['an element that we do not read', edited(xml, ['<Waypoints>', '<Catering>2</Catering><Waypoints>'])],
])('a plan is another when %s differs', (_case, changed) => {
  expect(fingerprintOf(changed)).not.toBe(fingerprintOf(xml));
});
