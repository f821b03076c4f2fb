import { readFullTime } from '@/aviation/feeds/message-time';
import type { Notice } from '@/aviation/notices/notice-schema';
import { Refusal } from '@/aviation/refusal';

type Period = Pick<Notice, 'validFrom' | 'validTo' | 'isEndEstimated'>;

// ('2701101200', '2701101800EST'). EST means estimated, never Eastern time.
export function readNotamPeriod(start: string, end: string): Period {
  const validFrom = readFullTime(start.replace(/\D/g, ''));
  if (!validFrom) throw new Refusal('its start is missing or is not a time such as 2701101200');
  if (/^(?:PERM|UFN|$)/.test(end)) return { validFrom, validTo: null, isEndEstimated: false };

  const validTo = readFullTime(end.replace(/\D/g, ''));
  if (!validTo) throw new Refusal('its end is neither PERM nor a time such as 2701101800');
  if (validTo < validFrom) throw new Refusal('it ends before it starts');
  return { validFrom, validTo, isEndEstimated: end.includes('EST') };
}
