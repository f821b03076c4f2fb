import { delayCodeMeaning, searchDelayCodes } from '@/core/records/trip/delay-codes';
import { delayAccount, delaysOf } from '@/core/records/trip/delays';
import { delayFormSchema } from '@/trip/forms/log-forms';

import { at, delay, recorded } from '../../support/trip-entries';

describe('the list of delays', () => {
  test('keeps an edited delay in its place', () => {
    const delays = delaysOf(recorded(delay('a', '93', 25), delay('b', '81', 10), delay('a', '93', 30)));

    expect(delays.map(({ minutes }) => minutes)).toEqual([30, 10]);
  });

  test('leaves out a deleted delay', () => {
    expect(delaysOf(recorded(delay('a', '93', 25), { kind: 'delay', delayId: 'a', value: null }))).toEqual(
      [],
    );
  });
});

describe('unexplained minutes', () => {
  const delays = delaysOf(recorded(delay('a', '93', 25)));

  test.each([
    ['what the delays leave of a late departure', at('10:40'), 15],
    ['none when the delays cover more than it', at('10:20'), 0],
    ['none for an early departure', at('09:55'), 0],
    ['none before off-block', null, 0],
  ])('are %s', (_case, offBlockUtc, minutes) => {
    expect(delayAccount(delays, at('10:00'), offBlockUtc).unexplainedMinutes).toBe(minutes);
  });
});

describe('the delay form', () => {
  function submit(fields) {
    return delayFormSchema.safeParse({ code: '93', minutes: '25', remark: '', ...fields });
  }

  test('takes a code that is not in the list, in capitals', () => {
    expect(submit({ code: 'z7' }).data.code).toBe('Z7');
  });

  test.each(['', '9', '931', '9-'])('refuses the code "%s"', (code) => {
    expect(submit({ code }).error.issues[0].message).toBe('Enter two letters or digits');
  });

  test.each([1, 1440])('takes %i minutes', (minutes) => {
    expect(submit({ minutes: String(minutes) }).data.minutes).toBe(minutes);
  });

  test.each(['', '0', '1441', '-5', '2.5', '1e2'])('refuses "%s" minutes', (minutes) => {
    expect(submit({ minutes }).error.issues[0].message).toBe('Enter whole minutes from 1 to 1440');
  });
});

describe('the code list', () => {
  test.each([
    ['its number', '93', '93'],
    ['its two letters', 'ra', '93'],
    ['a word typed without its hyphen', 'deicing', '75'],
    ['words in any order', 'Weather slot', '84'],
  ])('finds a code by %s', (_way, query, code) => {
    expect(searchDelayCodes(query)[0].code).toBe(code);
  });

  test('finds nothing for a word that no code has', () => {
    expect(searchDelayCodes('volcano')).toEqual([]);
  });

  test('gives no meaning to an airline’s own code', () => {
    expect(delayCodeMeaning('03')).toBeNull();
  });
});
