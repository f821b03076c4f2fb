import { noticeId } from '@/aviation/notices/ids';
import type { Notice } from '@/aviation/notices/notice-schema';
import { minutesAfter } from '@/aviation/time/instant';

const VALID_HOURS = { SNOWTAM: 8, ASHTAM: 24 };

type Stated = Pick<Notice, 'location' | 'number' | 'text' | 'validFrom'> & { type: keyof typeof VALID_HOURS };

// A SNOWTAM or ASHTAM has no Q-line and states no end: it lasts a fixed time.
export function shortLivedNotice(stated: Stated): Notice {
  return {
    id: noticeId(stated),
    ...stated,
    validTo: minutesAfter(stated.validFrom, VALID_HOURS[stated.type] * 60),
    isEndEstimated: false,
    qCode: null,
    fir: null,
    schedule: null,
  };
}
