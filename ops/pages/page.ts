import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { markup, type Content, type Markup } from '@/core/documents/markup';

// The app's colours by role, light then dark. A test holds them to src/theme, which ops may not import.
export const PAGE_COLOURS = {
  page: ['#F5F6F8', '#101216'],
  card: ['#FFFFFF', '#1A1D23'],
  well: ['#E9ECF0', '#262A32'],
  rule: ['#E2E5EA', '#2A2F37'],
  outline: ['#838A95', '#6B7380'],
  plain: ['#14171C', '#E3E6EA'],
  quiet: ['#5A616C', '#9AA1AC'],
  action: ['#27588F', '#8DB5E6'],
  good: ['#1B6B45', '#7CCBA0'],
  caution: ['#835500', '#E8B95A'],
  warning: ['#AE2A20', '#F49489'],
  inverse: ['#FFFFFF', '#0E1620'],
  'action-wash': ['#E1EBF7', '#1D2C40'],
  'good-wash': ['#DDF1E5', '#172F24'],
  'caution-wash': ['#FCEDC8', '#362B13'],
  'warning-wash': ['#FBE3E0', '#3D1F1C'],
};

// Everything is inside the page, so it can be mailed or kept, and fetches nothing.
function dataUrl(type: string, path: string): string {
  return `data:${type};base64,${readFileSync(path).toString('base64')}`;
}

function fontFace(family: string, weight: number, file: string): Markup {
  const source = dataUrl('font/ttf', require.resolve(`@expo-google-fonts/${file}.ttf`));
  return markup`@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${source}); }`;
}

const STYLE = markup`
  :root { color-scheme: light dark; ${Object.entries(PAGE_COLOURS).map(([role, [light, dark]]) => `--${role}: light-dark(${light}, ${dark});`)} }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { background: var(--page); color: var(--plain); font: 14px/20px Geist, sans-serif; overflow-wrap: anywhere; }
  body > header, main { margin: 0 auto; max-width: 1800px; padding: 0 20px; }
  body > header { align-items: center; display: flex; flex-wrap: wrap; gap: 4px 12px; padding-block: 16px; }
  body > header img { border-radius: 8px; height: 32px; }
  body > header p:last-child { margin-left: auto; }
  main { display: grid; gap: 16px; grid-template-columns: minmax(0, 1fr); padding-bottom: 32px; }
  h1 { font-size: 20px; line-height: 26px; }
  h2 { font-size: 16px; line-height: 23px; }
  h3 { font-size: inherit; }
  h1, h2, h3, b { font-weight: 600; }
  a { color: var(--action); text-decoration: none; }
  a:hover { text-decoration: underline; }
  small, .quiet { color: var(--quiet); font-size: inherit; font-weight: 400; }
  pre, .mono, td.figure { font-family: GeistMono, monospace; font-size: 13px; }
  pre, .typed { white-space: pre-wrap; }
  section { background: var(--card); border-radius: 16px; box-shadow: 0 1px 2px #14171c0f, 0 4px 12px #14171c0d; padding: 16px; }
  section:has(> table) { overflow-x: auto; }
  section > h2 { margin-bottom: 8px; }
  table { border-collapse: collapse; overflow-wrap: break-word; width: 100%; }
  th, td { padding: 6px 16px 6px 0; text-align: left; vertical-align: baseline; }
  th { color: var(--quiet); font-weight: 400; }
  td { border-top: 1px solid var(--rule); }
  th:last-child, td:last-child { padding-right: 0; }
  .figure { text-align: right; white-space: nowrap; }
  .narrow { white-space: nowrap; width: 1%; }
  .facts { display: flex; flex-wrap: wrap; row-gap: 12px; }
  .facts > div { padding-right: 16px; }
  .flag { background: var(--well); border-radius: 6px; color: var(--quiet); font-size: 11px; font-weight: 600; padding: 2px 6px; white-space: nowrap; }
  .flag.warning { background: var(--warning-wash); color: var(--warning); }
  .flag.caution { background: var(--caution-wash); color: var(--caution); }
`;

type GroundPage = {
  title: string;
  summary: string;
  aside: string;
  body: Content;
  style?: Markup;
  banner?: Markup;
};

// One file in the app's look, light or dark as the browser is
export function groundPage({ title, summary, aside, body, style, banner }: GroundPage): string {
  const icon = dataUrl('image/svg+xml', join(__dirname, '../../assets/icon.svg'));
  const fonts = [
    fontFace('Geist', 400, 'geist/400Regular/Geist_400Regular'),
    fontFace('Geist', 600, 'geist/600SemiBold/Geist_600SemiBold'),
    fontFace('GeistMono', 400, 'geist-mono/400Regular/GeistMono_400Regular'),
  ];
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title} · Chocks</title>
  <link rel="icon" href="${icon}" />
  <style>${fonts}${STYLE}${style}</style>
</head>
<body>
  ${banner}
  <header><img src="${icon}" alt="Chocks" /><h1>${title}</h1><p class="quiet">${summary}</p><p class="quiet">${aside}</p></header>
  <main>${body}</main>
</body>
</html>`.html;
}
