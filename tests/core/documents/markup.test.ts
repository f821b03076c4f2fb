import { markup } from '@/core/documents/markup';

test('text is escaped', () => {
  expect(markup`<p>${'VIS <800M & "RVR"'}</p>`.html).toBe('<p>VIS &lt;800M &amp; &quot;RVR&quot;</p>');
});

test('markup inside markup is escaped only once', () => {
  expect(markup`<p>${[markup`<b>${'A&B'}</b>`, '<']}</p>`.html).toBe('<p><b>A&amp;B</b>&lt;</p>');
});

test('a zero is printed, and what is absent is not', () => {
  expect(markup`${[0, null, undefined, false]}`.html).toBe('0');
});
