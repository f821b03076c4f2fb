import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { planXml } from '../../dev/demo/plan-xml';
import { press, see, updateData } from '../support/app';
import { folderOf, PDF } from '../support/arinc-documents';
import { openBriefing, openUpdatedBriefing, publishFineDay } from '../support/briefed-flight';
import { layOut } from '../support/gestures';
import { addChart, publishContents } from '../support/ground';
import { blankPdf, printedText } from '../support/pdfs';
import { givePicturesSize } from '../support/pictures';
import { at } from '../support/trip-entries';

beforeEach(() => givePicturesSize(1600, 1100));

async function openCharts(...charts) {
  const flightId = await publishFineDay();
  for (const chart of charts) await addChart(flightId, chart);
  const app = await openUpdatedBriefing(flightId);
  await app.openPage('charts');
  return app;
}

test('charts are grouped by kind in order of level, and an empty kind says so', async () => {
  await openCharts({ kind: 'sigWx', title: 'Europe' }, { title: 'Wind FL100' }, { title: 'Wind FL50' });

  const lines = await screen.findAllByText(/^(Upper wind|Wind|Significant|Europe|Documents|None published)/);

  expect(lines.map(({ props }) => props.children)).toEqual([
    'Upper wind and temperature',
    'Wind FL50',
    'Wind FL100',
    'Significant weather',
    'Europe',
    'Documents',
    'None published',
  ]);
});

test('a picture opens after a restart with no network', async () => {
  const app = await openCharts({ title: 'Wind FL340' });
  await app.setOnline(false);
  await app.restart();
  await app.openPage('charts');

  await press(/Wind FL340/);
  await layOut('Wind FL340', 390, 600);

  expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

test('a PDF opens in the viewer from the phone’s own file', async () => {
  await openCharts({ kind: 'document', title: 'Bulletin', bytes: await blankPdf(1) });

  await press(/Bulletin/);

  expect(screen.getByTestId('pdf-view').props.uri).toMatch(/^file:.*\.pdf$/);
});

test('a text document is shown line by line', async () => {
  await openCharts({ kind: 'document', title: 'ATC plan', bytes: Buffer.from('(FPL-CK101-IS\r\n-A320/M)') });

  await press(/ATC plan/);

  expect(await screen.findByText('-A320/M)')).toBeOnTheScreen();
});

test('a damaged PDF fails alone', async () => {
  const app = await openCharts({ title: 'Wind FL340' }, { title: 'Bulletin', bytes: await blankPdf(1) });
  await press(/Bulletin/);

  fireEvent(screen.getByTestId('pdf-view'), 'error');
  await see('This file can’t be opened');
  await app.back();
  await press(/Wind FL340/);

  expect(await screen.findByLabelText('Wind FL340')).toBeOnTheScreen();
});

test('a damaged picture says that it can’t be opened', async () => {
  await openCharts({ title: 'Wind FL340' });
  Image.getSize.mockImplementationOnce((_uri, _onSize, onFailure) => onFailure(new Error('Bad file')));

  await press(/Wind FL340/);

  expect(await screen.findByText('This file can’t be opened')).toBeOnTheScreen();
});

test('a file that is not on the phone is marked and not counted', async () => {
  const app = await openCharts({ title: 'Wind FL340' });
  app.device.files.clear();
  await app.restart();

  await app.openPage('charts');

  await see('0 of 1 on this phone');
  expect(screen.getByText('Not on this phone')).toBeOnTheScreen();
});

test('charts kept from before a failed update are marked stale with their age', async () => {
  const app = await openCharts({ title: 'Wind FL340' });
  await app.back();
  await app.passTimeTo('08:20');
  await app.setOnline(false);
  await updateData();

  await app.openPage('charts');

  await see('Wind FL340');
  expect(screen.getByText('Stale · updated 20 min ago')).toBeOnTheScreen();
});

test('before any update the charts are not received, which is not the same as none', async () => {
  const app = await openBriefing(await publishFineDay());

  await app.openPage('charts');

  await see('Not received');
  expect(screen.queryByText('None published')).toBeNull();
});

describe('a text document wider than the screen', () => {
  const LINE = 'FIX      FL350'.padEnd(150, '.');
  const sizeOfLine = async () =>
    (await screen.findByText(LINE, { normalizer: (text) => text })).props.style.fontSize;

  test('keeps its columns, and zooms', async () => {
    await openCharts({ kind: 'document', title: 'Log', bytes: Buffer.from(LINE) });
    await press(/Log/);
    const before = await sizeOfLine();
    await press('Larger text');
    expect(await sizeOfLine()).toBeGreaterThan(before);
  });
});

describe('a folder’s charts', () => {
  async function openFolder(members, ...laterPlans) {
    const flightId = await publishFineDay();
    await publishContents([folderOf({ 'plan.xml': planXml(), ...members }), ...laterPlans]);
    const app = await openUpdatedBriefing(flightId);
    await app.openPage('charts');
    return app;
  }

  const NEWER_PLAN = planXml({ ofpNumber: '2', computedUtc: at('08:30') });

  test('say so when a newer plan came without them', async () => {
    await openFolder({ 'Paper plan.pdf': PDF }, NEWER_PLAN);
    await see('From an earlier plan');
    await press(/Paper plan/);
    expect(await screen.findByText('From an earlier plan')).toBeOnTheScreen();
  });

  test('say so in the briefing PDF too', async () => {
    const app = await openFolder({ 'Paper plan.txt': 'BLOCK 9000' }, NEWER_PLAN);
    await app.openPage('pdf');
    await press('Share PDF');
    await waitFor(() => expect(app.shared).toHaveLength(1));
    expect(app.printed.map(printedText).join()).toMatch(/Paper plan\W+From another plan/);
  });

  test('carry no such mark beside their own plan', async () => {
    await openFolder({ 'Paper plan.pdf': PDF });
    await see('Paper plan');
    expect(screen.queryByText(/From an/)).toBeNull();
  });

  test('come with a list of what Chocks can’t show', async () => {
    await openFolder({ 'RaimOutages.xml': '<RaimBriefing/>' });
    await press('Some of the folder can’t be shown');
    expect(await screen.findByText('Raim Outages')).toBeOnTheScreen();
  });
});
