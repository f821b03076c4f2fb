import { router, Slot, useSegments, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop } from '@/components/backdrop';
import { Banner } from '@/components/banner';
import { ErrorBoundary } from '@/components/error-boundary';
import { Pinned } from '@/components/pinned';
import { ScrollBody } from '@/components/scroll-body';
import { Segments } from '@/components/segments';
import { FailedState } from '@/components/states';
import { DetailBanners } from '@/flights/detail/detail-banners';
import { DetailHeader } from '@/flights/detail/detail-header';
import { sectionLink, SECTIONS, type Section } from '@/flights/sections';
import { useServices } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// Stays as it was while a page or a form lies over the sections.
function useShownSection(): Section | null {
  const segments: string[] = useSegments();
  const routed = SECTIONS.find(({ value }) => segments.includes(value))?.value ?? null;
  const [shown, setShown] = useState(routed);
  if (routed && routed !== shown) setShown(routed);
  return shown;
}

// Sections replace each other, so Back leaves the flight.
export function SectionsFrame(): ReactNode {
  const { flight } = useOpenFlight();
  const section = useShownSection();

  return (
    <Backdrop>
      <DetailHeader />
      <Pinned className="px-gutter">
        <Segments
          kind="tabs"
          label="Flight sections"
          options={SECTIONS}
          value={section}
          onChange={(chosen) => router.replace(sectionLink(flight.id, chosen))}
        />
        <ErrorBoundary
          frame={() => <Banner tone="caution" message="Data could not be checked for changes" />}
        >
          <DetailBanners showsReadiness={section === 'briefing'} />
        </ErrorBoundary>
      </Pinned>
      <View className="flex-1">
        <Slot unstable_screenErrorBoundary={FailedSection} />
      </View>
    </Backdrop>
  );
}

function FailedSection({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { log } = useServices();
  useEffect(() => log.write('A section failed', error), [log, error]);

  return (
    <ScrollBody>
      <FailedState
        title="This section could not be shown"
        detail="Everything you saved is safe, and the other sections still work."
        onRetry={retry}
      />
    </ScrollBody>
  );
}
