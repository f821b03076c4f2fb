import type { ChartFormat, ChartKind } from '@/aviation/briefing/briefing-schema';
import type { Notice, Sigmet, Withdrawal } from '@/aviation/notices/notice-schema';
import type { FlightKey } from '@/aviation/plan/flight-key';
import type { Airfield } from '@/aviation/plan/plan-schema';
import type { PlanFile } from '@/aviation/plan/read-plan-file';
import type { WeatherReport } from '@/aviation/weather/weather-schema';

export type ChartFile = {
  // Unique within a folder. Null for a file on its own, which whoever has its name can title.
  title: string | null;
  kind: ChartKind;
  format: ChartFormat;
  bytes: Uint8Array;
};

// All that one file holds for publishing.
export type FileContent = {
  plan: PlanFile | null;
  // The flight that the FIRs, airfields and charts belong to, where the file says
  flight: FlightKey | null;
  // Those of the plan and of every other document, together
  firs: string[];
  airfields: Airfield[];
  weather: WeatherReport[];
  notices: Notice[];
  sigmets: Sigmet[];
  withdrawals: Withdrawal[];
  charts: ChartFile[];
  // What could not be read, each with its cause
  problems: string[];
  // What was left out on purpose, each with its reason
  skipped: string[];
};
