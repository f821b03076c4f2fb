import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapPicture } from '@/briefing/map/map-picture';
import { usePageOpener } from '@/briefing/use-page-opener';
import { useReview } from '@/briefing/use-review';
import { Banner } from '@/components/banner';
import { Footnote } from '@/components/footnote';
import { Icon } from '@/components/icon';
import { Measured } from '@/components/measured';
import { Tappable } from '@/components/tappable';
import { drawRouteMap } from '@/core/aviation/route/route-map';
import { mapSceneOf, NO_MAP } from '@/core/review/map-scene';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// A still map for a page that scrolls. A tap opens the one that zooms.
export function MapCard(): ReactNode {
  const { revision, entries } = useOpenFlight();
  const scene = mapSceneOf(revision, useReview(), entries);
  const { openPage } = usePageOpener();
  if (!scene) return <Banner tone="quiet" icon="map" message={NO_MAP} />;

  return (
    <View className="gap-2">
      <Tappable aria-label="Open the route map" onPress={() => openPage('map')}>
        <Measured pointerEvents="none" className="h-[220px] overflow-hidden rounded-card bg-well">
          {(size) => <MapPicture map={drawRouteMap(scene, size)} size={size} />}
        </Measured>
        <View className="absolute bottom-2 right-2 rounded-full bg-card p-2">
          <Icon name="maximize-2" tone="action" size={16} />
        </View>
      </Tappable>
      {scene.leftOut !== null && <Footnote>{scene.leftOut}</Footnote>}
    </View>
  );
}
