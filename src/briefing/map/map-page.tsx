import { useState, type ReactNode } from 'react';

import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { MapPicture } from '@/briefing/map/map-picture';
import { PageHead } from '@/briefing/page-head';
import { usePartAges } from '@/briefing/parts/use-part-ages';
import { usePageOpener } from '@/briefing/use-page-opener';
import { useShownReview } from '@/briefing/use-review';
import { Zoomable } from '@/charts/zoomable';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { FootBar } from '@/components/foot-bar';
import { Measured } from '@/components/measured';
import { PageFrame } from '@/components/page-frame';
import { WHOLE_PICTURE, type Point, type Size } from '@/core/aviation/route/geometry';
import { drawRouteMap, MAP_CREDIT, type MapScene } from '@/core/aviation/route/route-map';
import { mapSceneOf, NO_MAP } from '@/core/review/map-scene';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function MapPage(): ReactNode {
  const { header, revision, entries } = useOpenFlight();
  const scene = mapSceneOf(revision, useShownReview(), entries);
  const [age] = usePartAges(['sigmets']).marks;

  return (
    <PageFrame isBare fillsScreen title="Route map" subtitle="Tap an airfield or a SIGMET">
      <PageHead>
        <WhatIfBar />
        {age && <Banner tone="caution" icon="clock" message={`SIGMET: ${age.toLowerCase()}`} />}
        {!scene && <Banner tone="quiet" icon="map" message={NO_MAP} />}
      </PageHead>
      {scene && (
        <>
          <Measured
            accessible
            role="img"
            aria-label={`Map of the route from ${header.depIcao} to ${header.destIcao}`}
            className="flex-1 overflow-hidden bg-well"
          >
            {(size) => <ZoomingMap scene={scene} size={size} />}
          </Measured>
          <FootBar>
            {scene.leftOut !== null && (
              <AppText variant="small" tone="caution">
                {scene.leftOut}
              </AppText>
            )}
            <AppText variant="small" tone="quiet">
              Pinch or double-tap to zoom
            </AppText>
            <AppText variant="caption" tone="quiet">
              {MAP_CREDIT}
            </AppText>
          </FootBar>
        </>
      )}
    </PageFrame>
  );
}

function ZoomingMap({ scene, size }: { scene: MapScene; size: Size }): ReactNode {
  const [zoom, setZoom] = useState(WHOLE_PICTURE);
  const { openLink } = usePageOpener();
  const map = drawRouteMap(scene, size, zoom);

  function open(finger: Point): void {
    const target = map.targetAt(finger);
    if (!target) return;
    if ('sigmet' in target) openLink({ page: 'area', place: target.sigmet.fir, itemId: target.sigmet.id });
    else openLink({ page: 'weather', place: target.name });
  }

  return (
    <Zoomable stage={{ frame: size, picture: size }} drawnAt={zoom} onSettle={setZoom} onTap={open}>
      <MapPicture map={map} size={size} />
    </Zoomable>
  );
}
