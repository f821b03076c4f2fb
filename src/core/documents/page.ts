import { markup, type Content, type Markup } from '@/core/documents/markup';

// Black on white, in the phone's own typefaces: nothing is fetched, and no meaning rests on a colour.
// The paper and its margins belong to the printing service.
const STYLE = markup`
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { color: #000; font: 9.5pt/1.35 'Helvetica Neue', Roboto, Arial, sans-serif; overflow-wrap: anywhere; }

  header { border-bottom: 2pt solid; margin-bottom: 8pt; padding-bottom: 6pt; }
  h1 { font-size: 22pt; letter-spacing: -0.3pt; line-height: 1.2; }
  h2 { border-bottom: 1pt solid; font-size: 13pt; margin: 16pt 0 4pt; padding-bottom: 2pt; }
  h3 { background: #e8e8e8; font-size: 10.5pt; margin: 10pt 0 3pt; padding: 2pt 4pt; }
  h4 { font-size: 8pt; letter-spacing: 0.4pt; margin: 8pt 0 2pt; text-transform: uppercase; }
  h2, h3, h4, .lead { break-after: avoid; }
  p { margin: 2pt 0; }
  small { color: #444; font-size: 8.5pt; font-weight: normal; }
  pre { font: 8.5pt/1.3 Menlo, 'Droid Sans Mono', monospace; }
  pre, .typed { white-space: pre-wrap; }

  table { border-collapse: collapse; font-variant-numeric: tabular-nums; margin-bottom: 4pt; width: 100%; }
  th, td { border-bottom: 0.5pt solid #aaa; padding: 2.5pt 0; text-align: left; vertical-align: baseline; }
  th { color: #444; font-size: 8.5pt; font-weight: normal; }
  th + th, td + td { padding-left: 8pt; }
  .figure { text-align: right; white-space: nowrap; }
  .narrow { white-space: nowrap; width: 1%; }

  tr, .item, .whole, section + section { break-inside: avoid; }
  .item { border-top: 0.5pt solid #aaa; padding: 3pt 0 4pt; }
  .spread { align-items: baseline; display: flex; gap: 12pt; justify-content: space-between; }
  .facts { display: flex; flex-wrap: wrap; row-gap: 5pt; }
  .facts > div { padding-right: 10pt; }
  .card + .card { border-top: 0.5pt solid #000; margin-top: 6pt; }
  .card > * { margin: 4pt 0; }
  .blank { border-left: 0.5pt solid #aaa; border-right: 0.5pt solid #aaa; padding-left: 4pt; }
  .log td, .log th { font-size: 8pt; line-height: 1.2; padding: 2.5pt 3pt; }
  .log th, .log small { color: #000; font-size: 7.5pt; }
  .log .blank { width: 48pt; }
  .form table { margin-bottom: 8pt; table-layout: fixed; }
  .form td, .form th { padding-right: 4pt; }
  .form td { height: 22pt; vertical-align: middle; }

  .flag { border: 1pt solid #000; display: inline-block; font-size: 7.5pt; font-weight: bold; margin-right: 2pt; padding: 0 3pt; }
  .flag.warning { background: #000; color: #fff; }
  .flag.info, .flag.unknown { border-style: dashed; font-weight: normal; }

  img { display: block; margin: 6pt auto 0; object-fit: contain; object-position: top; width: 100%; }
  img.portrait { height: 640pt; }
  img.landscape { height: 425pt; }
`;

export function pageHtml(title: string, body: Content): string {
  const page: Markup = markup`<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8" /><title>${title}</title><style>${STYLE}</style></head>
      <body>${body}</body>
    </html>`;
  return page.html;
}
