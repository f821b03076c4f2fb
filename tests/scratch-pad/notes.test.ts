import { notesOf } from '@/scratch-pad/notes';

function saved(sequence, noteId, text) {
  const value = text === null ? null : { kind: 'text', text };
  return {
    kind: 'note',
    id: `entry-${sequence}`,
    sequence,
    madeUtc: '2027-01-07T10:00:00.000Z',
    noteId,
    value,
  };
}

const textsOf = (...entries) => notesOf(entries).map(({ text }) => text);

test('the note saved last comes first', () => {
  expect(textsOf(saved(1, 'a', 'ATIS K'), saved(2, 'b', 'Stand 14'))).toEqual(['Stand 14', 'ATIS K']);
});

test('an edit replaces the note and brings it to the top', () => {
  const texts = textsOf(saved(1, 'a', 'ATIS K'), saved(2, 'b', 'Stand 14'), saved(3, 'a', 'ATIS L'));

  expect(texts).toEqual(['ATIS L', 'Stand 14']);
});

test('a deleted note stays deleted when its older version arrives later', () => {
  expect(textsOf(saved(2, 'a', null), saved(1, 'a', 'ATIS K'))).toEqual([]);
});
