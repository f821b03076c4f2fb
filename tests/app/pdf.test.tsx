import { screen, waitFor } from '@testing-library/react-native';

import { press, see, type, updateData } from '../support/app';
import {
  metar,
  notam,
  openBriefing,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
  signOff,
} from '../support/briefed-flight';
import { at } from '../support/trip-entries';
import { addChart, damageWeather, publishOpsNotice, publishText } from '../support/ground';
import { blankPdf, pageWidthsOf, printedSections, printedText } from '../support/pdfs';
import { givePicturesSize } from '../support/pictures';
import { closeFlight, enter, openTrip } from '../support/trip-app';

beforeEach(() => givePicturesSize(1600, 1100));

async function share(app, button) {
  await press(button);
  await waitFor(() => expect(app.shared).toHaveLength(1));
  // The front is printed last.
  return printedSections([app.printed.at(-1), ...app.printed].join());
}

async function shareBriefing(app) {
  await app.openPage('pdf');
  return share(app, 'Share PDF');
}

test('the briefing is shared under a useful name after a restart with no network', async () => {
  const app = await openUpdatedBriefing(await publishFineDay());
  await app.setOnline(false);
  await app.restart();

  const sections = await shareBriefing(app);

  expect(app.shared[0].name).toBe('CK101_2027-01-15_EGPH-LPFR_Briefing_0800Z.pdf');
  expect(sections.Weather).toContain('METAR LPFR 150720Z 24005KT CAVOK');
});

test('Needs attention comes first, with the worst on top in words', async () => {
  const flightId = await publishFineDay();
  await publish(runwayClosure(1));

  const [[title, text]] = Object.entries(await shareBriefing(await openUpdatedBriefing(flightId)));

  expect(title).toBe('Needs attention');
  expect(text).toMatch(/^WARNING LPFR runway 10\/28 closed/);
});

test('each part that is missing says "not available"', async () => {
  const sections = await shareBriefing(await openBriefing(await publishFineDay()));

  expect(sections).toMatchObject({
    Weather: 'not available',
    'NOTAM and SNOWTAM': 'not available',
    'FIR NOTAM and ASHTAM': 'not available',
    SIGMET: 'not available',
    'Charts and docs': 'not available',
    Recalculations: 'not available (none saved for this plan)',
  });
});

test('an airfield with no NOTAM in force is told from one whose NOTAMs never came', async () => {
  const flightId = await publishFineDay();
  await publishText('', { kinds: ['NOTAM'], places: ['EGPH'] });

  const notices = (await shareBriefing(await openUpdatedBriefing(flightId)))['NOTAM and SNOWTAM'];

  expect(notices).toContain('Departure NOTAM: None in force');
  expect(notices).toContain('Destination NOTAM: not available (not received)');
});

test('a stale part is printed with its age', async () => {
  const app = await openUpdatedBriefing(await publishFineDay());
  await damageWeather('LPFR');
  await app.passTimeTo('08:25');
  await updateData();

  expect((await shareBriefing(app)).Weather).toMatch(/^CAUTION Stale · updated 25 min ago .*METAR LPFR/);
});

test('the sign-off is printed, with a change that came after it', async () => {
  const app = await openUpdatedBriefing(await publishFineDay());
  await signOff();
  await publish(metar('LPFR', '0300 FG VV001'));
  await app.openPage('briefing');
  await updateData();

  expect((await shareBriefing(app))['Sign-off']).toMatch(
    /^Signed 15 Jan 2027 08:00Z by .*, Captain, for OFP 1 CAUTION Data changed since sign-off$/,
  );
});

test('a recalculation is printed with the limit that it exceeds', async () => {
  const app = await openBriefing(await publishFineDay());
  await app.openPage('recalculate');
  await type('Block fuel', '15000');
  await press(/^Save/);

  const { Recalculations } = await shareBriefing(app);

  expect(Recalculations).toContain('Takeoff weight 74,800 kg Landing weight 66,800 kg Fuel margin 4,300 kg');
  expect(Recalculations).toContain('WARNING Landing weight is 800 kg above MLW');
});

test('published text stays text', async () => {
  const tag = '<IMG SRC=X>';
  const flightId = await publishFineDay({ remarks: [`Remark ${tag}`] });
  await publish(notam(1, `CRANE ${tag}`));
  await publishOpsNotice({ title: `Title ${tag}`, body: `Body ${tag}` });
  await addChart(flightId, { title: `Chart ${tag}` });
  const app = await openUpdatedBriefing(flightId);

  await shareBriefing(app);

  expect(app.printed.join()).not.toContain(tag);
  expect(printedText(app.printed.slice(1, -1).join()).match(/\w+(?= <IMG SRC=X>)/g)).toEqual([
    'Remark',
    'Title',
    'Body',
    'CRANE',
    'Chart',
  ]);
});

test('a picture is embedded and a PDF document is appended', async () => {
  const flightId = await publishFineDay();
  await addChart(flightId, { kind: 'document', title: 'Bulletin', bytes: await blankPdf(2, 300) });
  await addChart(flightId, { title: 'Wind FL340' });
  const app = await openUpdatedBriefing(flightId);

  await shareBriefing(app);

  expect(app.printed[0]).toContain('src="data:image/png;base64,iVBORw0KGgo');
  expect((await pageWidthsOf(app.shared[0].bytes)).slice(-4)).toEqual([595, 595, 300, 300]);
});

test('the contents give the page of each chapter and attachment, after a front of any length', async () => {
  const flightId = await publishFineDay();
  await addChart(flightId, { kind: 'document', title: 'Bulletin', bytes: await blankPdf(2, 300) });
  const printToPdf = jest.fn((_html: string) => blankPdf(3, 595));
  const app = await openUpdatedBriefing(flightId, { services: { printToPdf } });

  await app.openPage('pdf');
  await press('Share PDF');
  await waitFor(() => expect(app.shared).toHaveLength(1));

  expect(printedSections(printToPdf.mock.lastCall[0]).Contents).toMatch(
    /^Flight plan and recalculations 4 Navigation log 7 .* Bulletin 22$/,
  );
  expect((await pageWidthsOf(app.shared[0].bytes)).indexOf(300) + 1).toBe(22);
});

test('a damaged document is named, and the briefing is still shared', async () => {
  const flightId = await publishFineDay();
  await addChart(flightId, {
    kind: 'document',
    title: 'Bulletin',
    bytes: Buffer.from('%PDF-1.7 damaged %%EOF'),
  });

  const sections = await shareBriefing(await openUpdatedBriefing(flightId));

  expect(sections['Charts and docs']).toMatch(/Bulletin .* not available \(the file is damaged or locked\)/);
  expect(screen.getByText('Left out: Bulletin. The PDF says why.')).toBeOnTheScreen();
});

test('a print that fails is reported, and nothing is shared', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const services = { printToPdf: () => Promise.reject(new Error('The web view stopped')) };
  const app = await openBriefing(await publishFineDay(), { services });
  await app.openPage('pdf');

  await press('Share PDF');

  await see(/^That did not work/);
  expect(app.shared).toEqual([]);
});

async function shareJourneyLogOffline() {
  const { app, stamp } = await openTrip('log');
  await app.setOnline(false);
  await stamp('off-block', at('10:12'));
  await enter(/^Off-block fuel/, { fuel: '11900' });
  await stamp('on-block', at('13:16'));
  await closeFlight();

  return { app, sections: await share(app, 'Share journey log') };
}

test('a journey log is shared under a useful name with no network', async () => {
  const { app } = await shareJourneyLogOffline();

  expect(app.shared[0].name).toBe('CK101_2027-01-15_EGPH-LPFR_Journey-log_1316Z.pdf');
});

test('a journey log has the times that were stamped', async () => {
  const { sections } = await shareJourneyLogOffline();

  expect(sections.Times).toContain(
    'Landing 15 Jan 13:15Z not recorded – On-block 15 Jan 13:20Z 15 Jan 13:16Z −4 min',
  );
});

test('a journey log has the fuel that was typed', async () => {
  const { sections } = await shareJourneyLogOffline();

  expect(sections.Fuel).toContain('Fuel at off-block 12,000 kg 11,900 kg −100 kg');
});

test('a diverted flight’s journey log is named by where it landed', async () => {
  const { app, stamp, firstOfficerSends } = await openTrip('log');
  await firstOfficerSends({ kind: 'arrival', value: 'LEZL' });
  await stamp('on-block', at('13:50'));
  await closeFlight();

  await share(app, 'Share journey log');

  expect(app.shared[0].name).toContain('EGPH-LEZL');
});
