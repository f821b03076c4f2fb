import type { Notice, Sigmet, Withdrawal } from '@/core/aviation/notices/notice-schema';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

// All that is read from one text file.
export type Feed = {
  weather: WeatherReport[];
  notices: Notice[];
  sigmets: Sigmet[];
  withdrawals: Withdrawal[];
  // One sentence for each message that could not be read, with its line and the cause
  problems: string[];
  // The same for each message of a kind that Chocks does not show
  skipped: string[];
};
