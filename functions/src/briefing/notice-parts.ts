import { noticeSchema, type Notice } from '@/core/aviation/notices/notice-schema';
import { withoutSuperseded } from '@/core/aviation/notices/superseding';

import type { CachedMessage } from './message-cache';
import { icaosByCode, type RoutePlace } from './place-store';

// The kinds that a part shows. The first takes in any other kind found at its places.
type NoticeKinds = [Notice['type'], Notice['type']];

export const AIRFIELD_NOTICE_KINDS: NoticeKinds = ['NOTAM', 'SNOWTAM'];
export const AREA_NOTICE_KINDS: NoticeKinds = ['FIR_NOTAM', 'ASHTAM'];

// The route knows which code is an airfield and which a FIR, where a reader could only guess.
export function noticesFor(places: RoutePlace[], stored: CachedMessage[], kinds: NoticeKinds): Notice[] {
  const icaoByCode = icaosByCode(places);
  const notices = stored.map((document) => {
    const notice = noticeSchema.parse(document.item);
    const type = kinds.includes(notice.type) ? notice.type : kinds[0];
    return { ...notice, type, location: icaoByCode.get(notice.location) ?? notice.location };
  });
  return withoutSuperseded(notices);
}
