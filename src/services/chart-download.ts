import { CallFailure, unreachable } from '@/core/api/call-failure';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { signedInAs } from '@/services/accounts';
import type { FirebaseClients } from '@/services/firebase';
import { timedCall } from '@/services/timed-call';

function cutOff(error: unknown): never {
  throw unreachable(error);
}

// A large file may take as long as it needs, so long as it keeps coming. Expo's fetch streams the body.
export function downloadChart(
  firebase: () => FirebaseClients,
  userId: string,
  chart: ChartDoc,
): Promise<Uint8Array> {
  return timedCall(async ({ signal, renew }) => {
    const { auth, functionsUrl } = firebase();
    const token = await (await signedInAs(auth, userId)).getIdToken();
    const address = `${functionsUrl}/chartFile?flightId=${chart.flightId}&version=${chart.version}&format=${chart.format}`;
    const response = await fetch(address, { headers: { Authorization: `Bearer ${token}` }, signal }).catch(
      cutOff,
    );
    if (!response.ok || !response.body)
      throw new CallFailure('broken', `The ground answered with an error (${response.status}).`);

    const bytes = new Uint8Array(chart.sizeBytes);
    const reader = response.body.getReader();
    let received = 0;
    for (
      let piece = await reader.read().catch(cutOff);
      !piece.done;
      piece = await reader.read().catch(cutOff)
    ) {
      bytes.set(piece.value, received);
      received += piece.value.length;
      renew();
    }
    if (received < chart.sizeBytes) throw new CallFailure('unreachable', 'The file was cut short.');
    return bytes;
  });
}
