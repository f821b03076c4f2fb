import type { ReactNode } from 'react';

import { NotReceived } from '@/briefing/parts/not-received';
import { PartBanners } from '@/briefing/parts/part-banners';
import { ChartsPage } from '@/charts/charts-page';

export default function ChartsRoute(): ReactNode {
  return (
    <ChartsPage ageMark={<PartBanners names={['charts']} />} notReceived={<NotReceived name="charts" />} />
  );
}
