import { readdirSync } from 'node:fs';

import { waitFor } from '@testing-library/react-native';

import { press } from '../support/app';
import {
  metar,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
  signOff,
} from '../support/briefed-flight';
import { asOps, publishOpsNotice, publishText, setGroundTime } from '../support/ground';
import { deskPath, ops, readSaved } from '../support/ground-cli';
import { SIGMET } from '../support/ground-trip';
import { printedSections } from '../support/pdfs';
import { at } from '../support/trip-entries';

const SIGNED = 'as-signed/sign-offs/1-Freya-Lindqvist';

function sectionsOf(pages: string[]) {
  const { Contents, ...sections } = Object.assign({}, ...pages.map(printedSections));
  return sections;
}

test('an archive made after the feeds have moved on reads as the phone printed it at sign-off', async () => {
  const flightId = await publishFineDay();
  await publish(runwayClosure(1), metar('LPFR', '0400 FG VV001'), SIGMET);
  await publishText('', { kinds: ['NOTAM', 'SNOWTAM'], places: ['EGPH'] });
  const notice = await publishOpsNotice({ flightId, title: 'Stand', body: 'Stand 14.' });
  const app = await openUpdatedBriefing(flightId);
  await app.openPage('ops-notices');
  await press('Read: Stand');
  await app.openPage('recalculate');
  await press('Save recalculation');
  await app.openPage('briefing');
  await signOff();
  await app.sent();
  await app.openPage('pdf');
  await press('Share PDF');
  await waitFor(() => expect(app.shared).toHaveLength(1));

  setGroundTime(at('12:00'));
  await publishText(metar('LPFR', 'CAVOK', '1150'), { kinds: ['NOTAM'], places: ['LPFR'] });
  await asOps('expireOpsNotice', { flightId, id: notice.id, expiresUtc: null });
  await ops('archive', flightId, '--out', 'as-signed');

  const pages = readdirSync(deskPath(SIGNED)).filter((name) => name.endsWith('.html'));
  expect(sectionsOf(pages.map((name) => readSaved(`${SIGNED}/${name}`)))).toEqual(sectionsOf(app.printed));
});
