import type { ReactNode } from 'react';

import type { PartName } from '@/aviation/briefing/parts';
import { NotReceived } from '@/briefing/parts/not-received';
import { usePartAges } from '@/briefing/parts/use-part-ages';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';

type PartPageProps = {
  title: string;
  subtitle?: string;
  // The parts of the briefing that the page shows
  names: readonly [PartName, ...PartName[]];
  children: ReactNode;
};

export function PartPage({ title, subtitle, names, children }: PartPageProps): ReactNode {
  const { freshText, isNoneReceived } = usePartAges(names);

  return (
    <PageFrame isBare title={title} subtitle={subtitle ?? freshText ?? undefined}>
      {isNoneReceived ? (
        <ScrollBody>
          <NotReceived name={names[0]} />
        </ScrollBody>
      ) : (
        children
      )}
    </PageFrame>
  );
}
