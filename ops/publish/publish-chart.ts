import type { OpsAnswers } from '@/core/api/ops-answers';
import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';

import type { OpsSession } from '../session';

type NewChart = { kind: ChartKind; title: string; bytes: Uint8Array; isFromFolder?: boolean };

export function publishChart(
  ops: OpsSession,
  flightId: string,
  { kind, title, bytes, isFromFolder = false }: NewChart,
): Promise<OpsAnswers['publishChart']> {
  const base64 = Buffer.from(bytes).toString('base64');
  return ops.call('publishChart', { flightId, kind, title, base64, isFromFolder });
}
