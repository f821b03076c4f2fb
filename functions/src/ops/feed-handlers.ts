import type { OpsRequest } from '@/core/api/ops-requests';

import type { Backend } from '../backend/backend';
import { chartsOf } from '../briefing/chart-store';
import { publishChart, removeChart, saveChartFile, setFolderCharts } from './charts';
import { beginSet, completeSet } from './complete-set';
import { publishMessages } from './publish-messages';

export const feedHandlers = {
  beginSet,
  publishMessages,
  completeSet,
  publishChart,
  saveChartFile,
  setFolderCharts,
  removeChart,
  listCharts: ({ db }: Backend, { flightId }: OpsRequest<'listCharts'>) => chartsOf(db, flightId),
};
