import type { Alert } from '@/core/aviation/alert';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import { markup, type Content, type Markup } from '@/core/documents/markup';

// Figures are set flush right. A narrow column is only as wide as its words. A blank one is for a pen.
export type Column = { title?: Content; kind: 'text' | 'figure' | 'narrow' | 'blank' };

export type FlagLevel = Alert | 'info' | 'unknown';

export function section(title: string, ...contents: Content[]): Markup {
  return markup`<section><h2>${title}</h2>${contents}</section>`;
}

export function paragraph(content: Content): Markup {
  return markup`<p class="typed">${content}</p>`;
}

export function labelled(label: string, text: string | null): Markup {
  return paragraph(markup`<b>${label}:</b> ${text ?? NOT_AVAILABLE}`);
}

export function headline(title: Content, aside: string): Markup {
  return markup`<p class="spread"><b>${title}</b><small>${aside}</small></p>`;
}

// Stays on one page where it can.
export function item(title: Content, details: (string | null)[], ...contents: Content[]): Markup {
  return markup`<div class="item">${headline(title, details.filter(Boolean).join(' · '))}${contents}</div>`;
}

// Filled, outlined or dashed, which a black and white copy keeps apart.
export function flag(level: FlagLevel, word: string = level): Markup {
  return markup`<span class="flag ${level}">${word.toUpperCase()}</span>`;
}

export function warning(text: string): Markup {
  return paragraph([flag('warning'), ' ', text]);
}

export function caution(text: string): Markup {
  return paragraph([flag('caution'), ' ', text]);
}

export function notAvailable(why: string): string {
  return `${NOT_AVAILABLE} (${why})`;
}

export function facts(values: Record<string, string | null>, perRow: number = 4): Markup {
  const cells = Object.entries(values).map(
    ([label, value]) =>
      markup`<div style="min-width: ${Math.floor(100 / perRow)}%"><small>${label}</small><br /><b>${value ?? NOT_AVAILABLE}</b></div>`,
  );
  return markup`<div class="facts">${cells}</div>`;
}

// A column of names, and then one of figures for each title
export function figureColumns(name: string, ...titles: string[]): Column[] {
  return [{ title: name, kind: 'text' }, ...titles.map((title): Column => ({ title, kind: 'figure' }))];
}

export function table(columns: readonly Column[], rows: readonly Content[][]): Markup {
  const hasTitles = columns.some(({ title }) => title);
  const titles = columns.map(({ title, kind }) => markup`<th class="${kind}">${title}</th>`);
  const lines = rows.map((row) => {
    const cells = columns.map(({ kind }, index) => markup`<td class="${kind}">${row[index]}</td>`);
    return markup`<tr>${cells}</tr>`;
  });
  return markup`<table>${hasTitles && markup`<thead><tr>${titles}</tr></thead>`}<tbody>${lines}</tbody></table>`;
}
