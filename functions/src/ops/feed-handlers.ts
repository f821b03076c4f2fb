import type { OpsRequest } from '@/core/api/ops-requests';

import type { Backend } from '../backend/backend';
import { chartsOf } from '../briefing/chart-store';
import { keepFolderCharts, publishChart, removeChart } from './charts';
import { completeSet } from './complete-set';
import { publishMessages } from './publish-messages';

export const feedHandlers = {
  publishMessages,
  completeSet,
  publishChart,
  keepFolderCharts,
  removeChart,
  listCharts: ({ db }: Backend, { flightId }: OpsRequest<'listCharts'>) => chartsOf(db, flightId),
};
