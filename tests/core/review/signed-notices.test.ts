import { markNotices } from '@/core/review/signed-notices';
import { snapshotOf } from '@/core/review/snapshot';

import { at, notam } from '../readers/messages/messages';
import { briefingWith, NOW, reviewOf, revision, revisionWith } from './flight';

const atFaro = (text, rest = {}) => notam({ place: 'LPFR', text, ...rest });
const TAXIWAY = atFaro('TWY A CLSD');

function markOf(message, { signedMessage = message, now = NOW, plan = revision } = {}) {
  const itemsJson = snapshotOf({ briefing: briefingWith(signedMessage), opsNotices: [], minima: [] });
  const review = reviewOf(briefingWith(message), { revision: plan });
  const [mark] = markNotices(review, [{ revision, signedUtc: NOW, itemsJson }], now).values();
  return mark;
}

test('a notice that was signed for is folded', () => {
  expect(markOf(TAXIWAY, { now: at('16 08:59') })).toBe('folded');
});

test.each([
  ['was signed 24 hours ago', TAXIWAY, { now: at('16 09:00') }],
  ['has changed', TAXIWAY, { signedMessage: atFaro('TWY B CLSD') }],
  ['was not in force', atFaro('TWY A CLSD', { times: 'B) 2701152000 C) 2701160000' }), {}],
  [
    'was at an en-route airfield',
    notam({ place: 'LEST', text: 'TWY A CLSD' }),
    { plan: revisionWith('LEST', { role: 'alt' }) },
  ],
])('a notice that %s is new', (_, message, options) => {
  expect(markOf(message, options)).toBe('new');
});

test('a notice under Needs attention is never folded', () => {
  expect(markOf(atFaro('ILS RWY 10 U/S'))).toBe('signed');
});

test('a notice about the planned runway is never folded', () => {
  expect(markOf(atFaro('PAPI RWY 28 U/S'), { plan: revisionWith('LPFR', { plannedRunway: '28' }) })).toBe(
    'signed',
  );
});
