import { escape } from 'es-toolkit';

// HTML of our own making. Anything else that goes into a page is text, and is escaped.
export type Markup = { readonly html: string };

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function htmlOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'html' in content ? content.html : content.map(htmlOf).join('');
}

// markup`<p>${'VIS <800M'}</p>` -> <p>VIS &lt;800M</p>
export function markup(tags: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: tags.map((tag, index) => tag + htmlOf(contents[index])).join('') };
}
