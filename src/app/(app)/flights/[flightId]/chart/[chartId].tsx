import type { ReactNode } from 'react';

import { NotReceived } from '@/briefing/parts/not-received';
import { PartBanners } from '@/briefing/parts/part-banners';
import { ChartPage } from '@/charts/chart-page';

export default function ChartRoute(): ReactNode {
  return (
    <ChartPage ageMark={<PartBanners names={['charts']} />} notReceived={<NotReceived name="charts" />} />
  );
}
