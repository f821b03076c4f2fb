import type { OpsRequest } from '@/core/api/ops-requests';
import { minutesAfter, type Instant } from '@/core/aviation/time';

import { DAY } from './flights';

export function demoOpsNotices(now: Instant): OpsRequest<'publishOpsNotice'>[] {
  return [
    {
      id: 'oslo-de-icing',
      title: 'Oslo: order de-icing before pushback',
      body: 'De-icing is at the remote pads only. Call the coordinator 25 minutes before off-block, and expect to queue for up to 20 minutes while one runway is closed.',
      expiresUtc: minutesAfter(now, 3 * DAY),
    },
    {
      id: 'katla-ash',
      title: 'Volcanic ash from Katla',
      body: 'Do not accept a level below FL250 or a direct routing within 120 NM of the ash area. Report any smell of sulphur to ATC and to maintenance control.',
      expiresUtc: minutesAfter(now, 7 * DAY),
    },
    {
      id: 'fuel-receipts',
      title: 'Fuel receipts at Edinburgh are now in litres',
      body: 'The new supplier states litres and density. Record both with the uplift, and the receipt number too.',
      expiresUtc: null,
    },
  ];
}
