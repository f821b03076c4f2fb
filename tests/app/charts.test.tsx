import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { press, see, updateData } from '../support/app';
import { openBriefing, openUpdatedBriefing, publishFineDay } from '../support/briefed-flight';
import { layOut } from '../support/gestures';
import { addChart } from '../support/ground';
import { blankPdf } from '../support/pdfs';
import { givePicturesSize } from '../support/pictures';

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
