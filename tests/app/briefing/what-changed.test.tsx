import { screen } from '@testing-library/react-native';

import { press, see, updateData } from '../../support/app';
import {
  metar,
  notam,
  openBriefing,
  openUpdatedBriefing,
  publish,
  publishFineDay,
  runwayClosure,
  signOff,
} from '../../support/briefed-flight';

const CHANGED = 'Data changed since sign-off';
const CRANE = notam(1, 'CRANE ERECTED', { code: 'QOBCE' });

let app;
let flightId: string;

beforeEach(async () => {
  flightId = await publishFineDay();
  await publish(CRANE);
  app = await openUpdatedBriefing(flightId);
});

async function updateWith(...messages: string[]) {
  await app.passTimeTo('08:20');
  await publish(...messages);
  await updateData();
}

describe('after an update', () => {
  beforeEach(async () => {
    await updateWith(
      notam(2, 'MAST ERECTED', { code: 'QOBCE' }),
      metar('LEZL', '1200 BR BKN020'),
      runwayClosure(3),
    );
    await press(/^The last update changed/);
  });

  test('the changes are listed worst first', () => {
    const listed = screen.getAllByLabelText(/^(Warning|Caution|Information), /);
    expect(listed.map(({ props }) => props.accessibilityLabel.split(', ')[1])).toEqual([
      'New: runway 10/28 closed',
      'LEZL green to amber',
      'New: obstacle',
    ]);
  });

  test('a change is one tap from its source', async () => {
    await press(/New: runway 10\/28 closed/);

    await see('LPFR NOTAM A0003/27');
  });

  test('once seen, the list moves from the banner to the checklist', async () => {
    await app.back();

    expect(screen.queryByText(/^The last update changed/)).toBeNull();
    await see(/^3 changes · \d+ unchanged$/);
  });
});

describe('after sign-off', () => {
  beforeEach(() => signOff());

  test('an update with the same content is not flagged', async () => {
    await updateWith(CRANE);

    expect(screen.queryByText(CHANGED)).toBeNull();
  });

  test('new content is flagged, one tap from what changed', async () => {
    await updateWith(metar('LPFR', '0400 FG VV001'));

    await press(CHANGED);

    await see('LPFR green to red');
  });

  test('a new phone that has no briefing yet does not call it withdrawn', async () => {
    await app.sent();

    await openBriefing(flightId);

    await see('Signed 08:00Z as captain');
    expect(screen.queryByText(CHANGED)).toBeNull();
  });

  test('an update that was seen behind the flag is not announced again', async () => {
    await updateWith(runwayClosure(2));
    await press(CHANGED);

    await app.back();

    expect(screen.queryByText(/^The last update changed/)).toBeNull();
  });

  test('the flag stays once the changes have been seen', async () => {
    await updateWith(runwayClosure(2));
    await press(CHANGED);

    await app.back();

    await see(CHANGED);
  });
});
