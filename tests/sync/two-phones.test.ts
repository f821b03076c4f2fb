import { omit } from 'es-toolkit';

import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';
import { notesOf } from '@/scratch-pad/notes';

import { CAPTAIN } from '../support/people';
import { FLIGHT_ID, signedInApp } from '../support/test-app';

async function onePilotsPhones() {
  const first = await signedInApp();
  const second = await signedInApp(CAPTAIN, first.ground);
  second.device.passMinutes(5);
  return { first, second };
}

test.each([
  ['a note', FLIGHT_ID, { kind: 'note', noteId: 'late', value: { kind: 'text', text: 'Stand 12' } }],
  [
    'a minima override',
    null,
    { kind: 'minima', icao: 'LPFR', value: omit(DEFAULT_MINIMA, ['icao', 'scope']) },
  ],
])('%s that one phone sends late reaches the other', async (_what, flightId, body) => {
  const { first, second } = await onePilotsPhones();
  const late = first.record(body, flightId);
  second.recordNote('Made later, and sent first');
  await second.catchUp();
  await first.catchUp();
  await second.catchUp();
  expect(second.entries(flightId ?? CAPTAIN.id)).toContainEqual(late);
});

test('a note that both phones changed is kept in both versions', async () => {
  const { first, second } = await onePilotsPhones();
  first.recordNote('Stand 12');
  second.recordNote('Stand 14');
  await first.catchUp();
  await second.catchUp();
  expect(notesOf(second.entries()).map(({ text }) => text)).toEqual(['Stand 14', 'Stand 12']);
});
