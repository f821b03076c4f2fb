import { screen, waitFor } from '@testing-library/react-native';
import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, press, updateData } from './app';
import { publishPlan, publishText, resetGround, setGroundTime } from './ground';
import { CAPTAIN, FIRST_OFFICER } from './people';
import { at } from './trip-entries';

export const metar = (icao: string, conditions: string, time = '0750') =>
  `METAR ${icao} 15${time}Z 24005KT ${conditions} 08/06 Q1015=`;

export const taf = (icao: string, conditions: string, time = '0700') =>
  `TAF ${icao} 15${time}Z 1506/1606 24005KT ${conditions}=`;

export function notam(serial: number, text: string, fields = {}) {
  const usual = { place: 'LPFR', code: 'QXXXX', scope: 'A', from: '2701150000', to: '2701160000' };
  const { place, code, scope, from, to } = { ...usual, ...fields };
  return [
    `A${String(serial).padStart(4, '0')}/27 NOTAMN`,
    `Q) LPPC/${code}/IV/NBO/${scope}/000/999/3701N00758W005`,
    `A) ${place} B) ${from} C) ${to}`,
    `E) ${text}`,
  ].join('\n');
}

export const runwayClosure = (serial: number, fields = {}) =>
  notam(serial, 'RWY 10/28 CLSD', { code: 'QMRLC', ...fields });

export const publish = (...messages: string[]) => publishText(messages.join('\n\n'));

// The flight on the ground, with fine weather everywhere. A test's own reports are later, so they win.
export async function publishFineDay(plan = {}) {
  await resetGround(at('08:00'));
  const flightId = await publishPlan(planXml(plan), [CAPTAIN, FIRST_OFFICER]);
  await publish(
    ...['EGPH', 'LPFR', 'LEZL'].flatMap((icao) => [metar(icao, 'CAVOK', '0720'), taf(icao, 'CAVOK', '0500')]),
  );
  return flightId;
}

// The app on the flight's Briefing, before any update
export async function openBriefing(flightId: string, options = {}) {
  const app = await launchApp({ now: at('08:00'), ...options });
  const openPage = (page: string) => app.open(`/flights/${flightId}/${page}`);
  await openPage('briefing');
  return Object.assign(app, {
    openPage,
    async passTimeTo(time: string) {
      setGroundTime(at(time));
      await app.setTime(at(time));
    },
  });
}

export async function openUpdatedBriefing(flightId: string, options = {}) {
  const app = await openBriefing(flightId, options);
  await updateData();
  return app;
}

// From the checklist, through the form
export async function signOff(role = 'Captain') {
  await press('Sign off');
  await press(role);
  await press('Briefing reviewed');
  await press('Sign off');
  // It asks the ground first.
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign off', busy: true })).toBeNull());
}
