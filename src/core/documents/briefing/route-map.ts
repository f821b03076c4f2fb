import type { Label } from '@/core/aviation/route/labels';
import { drawRouteMap, MAP_CREDIT, type MapInk, type MapShape } from '@/core/aviation/route/route-map';
import { notAvailable, paragraph, section } from '@/core/documents/blocks';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { markup, type Markup } from '@/core/documents/markup';
import { mapSceneOf } from '@/core/review/map-scene';

const SIZE = { width: 700, height: 460 };

// Greys, since no meaning on paper rests on a colour
const INKS: Record<MapInk, string> = {
  land: '#eee',
  coast: '#888',
  route: '#000',
  faint: '#444',
  strong: '#000',
  caution: '#444',
  warning: '#000',
};

const KEY =
  'Dashed lines lead to alternates. A shaded area is a SIGMET that may affect the flight, and a dotted one is clear of it or not in force around our time.';

function shapeMarkup({ path, fill, fillOpacity = 1, stroke, width, dashes = 'none' }: MapShape): Markup {
  return markup`<path d="${path}" fill="${fill ? INKS[fill] : 'none'}" fill-opacity="${fillOpacity}"
    stroke="${INKS[stroke]}" stroke-width="${width}" stroke-dasharray="${dashes}" />`;
}

function labelMarkup({ anchor, kind, fontSize, text }: Label): Markup {
  const weight = kind === 'airfield' ? 'bold' : 'normal';
  return markup`<text x="${anchor.x}" y="${anchor.y}" font-size="${fontSize}" font-weight="${weight}">${text}</text>`;
}

export function routeMapSection({ revision, review, entries }: BriefingPdfData): Markup {
  const scene = mapSceneOf(revision, review, entries);
  if (!scene) return section('Route map', paragraph(notAvailable('the plan gives too few positions')));
  const { shapes, labels } = drawRouteMap(scene, SIZE);
  return section(
    'Route map',
    markup`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" width="100%" stroke-linejoin="round" text-anchor="middle"
      font-family="Menlo, 'Droid Sans Mono', monospace" style="border: 0.5pt solid">${shapes.map(shapeMarkup)}${labels.map(labelMarkup)}</svg>`,
    scene.leftOut && paragraph(scene.leftOut),
    markup`<p><small>${KEY} ${MAP_CREDIT}</small></p>`,
  );
}
