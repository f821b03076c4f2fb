import { fireEvent, screen } from '@testing-library/react-native';

import { press, see, type } from '../support/app';
import { openScratchPad, sentNotes } from '../support/scratch-pad-app';
import { closeFlight, openTrip } from '../support/trip-app';
import { at } from '../support/trip-entries';

const ATIS = { kind: 'text', text: 'ATIS K' };

async function write(text) {
  await press('Write');
  await type('Note', text);
}

test('a note is listed and sent as it was typed', async () => {
  const app = await openScratchPad();

  await write('QNH 1004\n<b>Stand 14');
  await press('Save note');

  await see('QNH 1004\n<b>Stand 14');
  expect(await sentNotes(app)).toEqual([{ kind: 'text', text: 'QNH 1004\n<b>Stand 14' }]);
});

test('an edit replaces the note in the list', async () => {
  await openScratchPad(ATIS);

  await press(/ATIS K/);
  await type('Note', 'ATIS L');
  await press('Save note');

  await screen.findByRole('button', { name: 'Note, 15 Jan 08:00Z: ATIS L' });
  expect(screen.queryByText('ATIS K')).toBeNull();
});

test('the button behind a swipe deletes a note', async () => {
  const app = await openScratchPad(ATIS);

  await press('Delete note');

  await see('No notes yet');
  expect(await sentNotes(app)).toEqual([ATIS, null]);
});

test('a screen reader can delete a note without swiping', async () => {
  await openScratchPad(ATIS);

  const card = await screen.findByRole('button', { name: /ATIS K/ });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test.each([
  ['blank', ' \n', 'Write something first'],
  ['too long', 'x'.repeat(20_001), 'Keep a note to 20,000 characters'],
])('a note that is %s is refused and stays in the field', async (_, text, message) => {
  await openScratchPad();

  await write(text);
  await press('Save note');

  await see(message);
  expect(screen.getByLabelText('Note').props.value).toBe(text);
});

test('text that was never saved can be saved after the app is killed', async () => {
  const app = await openScratchPad();
  await write('Cleared via ALDER');

  await app.reopen();
  await press('Note, Unsaved draft: Cleared via ALDER');
  await press('Save note');

  expect(await sentNotes(app)).toEqual([{ kind: 'text', text: 'Cleared via ALDER' }]);
  expect(screen.queryByText('Unsaved draft')).toBeNull();
});

test('discarding a restored draft brings back the saved note', async () => {
  const app = await openScratchPad(ATIS);
  await press(/ATIS K/);
  await type('Note', 'ATIS L');
  await app.reopen();
  await press(/Unsaved draft: ATIS L/);

  await app.back();
  await press('Discard');

  expect(await screen.findByText('ATIS K')).toBeOnTheScreen();
});

test('deleting a draft leaves the saved note', async () => {
  const app = await openScratchPad(ATIS);
  await press(/ATIS K/);
  await type('Note', 'ATIS L');
  await app.reopen();
  await press(/^Delete/);
  await see('ATIS K');
  expect(await sentNotes(app)).toEqual([ATIS]);
});

test('a note that the phone can’t store stays in the form', async () => {
  const app = await openScratchPad();
  await write('Stand 14');
  app.device.beforeWrite = () => {
    throw new Error('No space left on device');
  };

  await press('Save note');

  await see(/storage/i);
  expect(screen.getByDisplayValue('Stand 14')).toBeOnTheScreen();
});

test('a closed flight still takes notes', async () => {
  const { app, stamp } = await openTrip('log');
  await stamp('on-block', at('13:20'));
  await closeFlight();

  await press('Scratch Pad');
  await write('Bird strike report filed');
  await press('Save note');

  expect(await sentNotes(app)).toEqual([{ kind: 'text', text: 'Bird strike report filed' }]);
});

test('a drawing is two taps from a flight in progress', async () => {
  const { stamp } = await openTrip('log');
  await stamp('off-block', at('10:00'));

  await press('Scratch Pad');
  await press('Draw');

  expect(await screen.findByLabelText('Drawing canvas')).toBeOnTheScreen();
});
