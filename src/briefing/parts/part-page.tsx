import type { ReactNode } from 'react';

import { NotReceived } from '@/briefing/parts/not-received';
import { usePartAges } from '@/briefing/parts/use-part-ages';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';
import type { PartName } from '@/core/aviation/briefing/parts';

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
