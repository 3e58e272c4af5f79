import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftSchema } from './draft';
import { parseMarkdown } from './markdown';

const spansIn = (markdown) =>
  parseMarkdown(markdown).flatMap((block) =>
    block.kind === 'list' ? block.items.flat() : block.spans,
  );
const wordsIn = (markdown) =>
  spansIn(markdown)
    .map(({ text }) => text)
    .join('');

test('headings, paragraphs, lists and quotations become blocks', () => {
  expect(parseMarkdown('## Why\n\nOne line\n\n3. Stir\n4. Serve\n\n> Take care')).toEqual([
    { kind: 'heading', spans: [{ text: 'Why' }] },
    { kind: 'paragraph', spans: [{ text: 'One line' }] },
    { kind: 'list', start: 3, items: [[{ text: 'Stir' }], [{ text: 'Serve' }]] },
    { kind: 'callout', spans: [{ text: 'Take care' }] },
  ]);
});

test('styles inside one another add up', () => {
  expect(spansIn('[***NHS***](HTTPS://www.nhs.uk)')).toEqual([
    { text: 'NHS', bold: true, italic: true, href: 'https://www.nhs.uk/' },
  ]);
});

test.each([
  'javascript:alert(1)',
  'http://example.com',
  'rowan://sign-in',
  '//example.com',
  'https://nhs.uk@example.com',
  'tel:999',
])('a link to %s leaves only its words', (address) => {
  expect(spansIn(`[Tap](${address})`)).toEqual([{ text: 'Tap' }]);
});

test('an image leaves only its description', () => {
  expect(spansIn('![A pear](https://example.com/pear.png)')).toEqual([{ text: 'A pear' }]);
});

test.each([
  '<script>alert(1)</script>',
  'A <b onclick="x()">bold</b> claim',
  `TSH <0.01 & "CRP" >3, isn't it`,
  'About ~5 to ~10 g',
])('%s stays as it was typed', (typed) => {
  expect(wordsIn(typed)).toBe(typed);
});

test('escapes and character references give their characters', () => {
  expect(wordsIn('2 \\* 3 &amp; &frac12;')).toBe('2 * 3 & ½');
});

test('a list inside a list keeps its words', () => {
  expect(wordsIn('- Fruit\n  - Pears')).toBe('Fruit\nPears');
});

test('no text gives a link that is not https', () => {
  const pieces = fc.constantFrom(
    '[a]',
    '(',
    ')',
    '<',
    '>',
    ': ',
    '\n',
    '*',
    '!',
    'https://x.uk',
    'http://x.uk',
    'www.x.uk',
    'a@x.uk',
    'javascript:a',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 12 }), (typed) =>
      spansIn(typed.join('')).every(({ href }) => !href || href.startsWith('https://')),
    ),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each([
  ['quotations', '>'.repeat(5_000)],
  ['lists', '- '.repeat(5_000)],
])('a draft with runaway %s is refused', (_kind, body) => {
  expect(draftSchema.safeParse({ type: 'article', title: 'Sample', body }).success).toBe(false);
});

test('a single line end is a space', () => {
  expect(wordsIn('One\nline')).toBe('One line');
});

test.each(['[a](bbbbbbbbbbbbbbb', '*a ', '<a '])(
  'a page of unclosed "%s" stays as text',
  (mark) => {
    const typed = mark.repeat(1_000).trim();
    expect(wordsIn(typed)).toBe(typed);
  },
);
