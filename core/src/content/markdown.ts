import MarkdownIt, { type Token } from 'markdown-it';
import { httpsLink } from './links';
import type { Block, Span } from './rich-text';

const parser = new MarkdownIt('commonmark', { html: false }).disable(['code', 'fence', 'hr']);
// Links are judged below, where a refused one can keep its words without its brackets.
parser.validateLink = () => true;

function spansOf(tokens: Token[]): Span[] {
  const style: Omit<Span, 'text'> = {};
  const spans: Span[] = [];
  for (const token of tokens) {
    const isOpening = token.nesting === 1 || undefined;
    if (token.tag === 'strong') style.bold = isOpening;
    else if (token.tag === 'em') style.italic = isOpening;
    else if (token.tag === 'a') style.href = httpsLink.safeParse(token.attrGet('href')).data;
    else if (token.type === 'softbreak') spans.push({ ...style, text: ' ' });
    else if (token.type === 'hardbreak') spans.push({ text: '\n' });
    else if (token.content) spans.push({ ...style, text: token.content });
  }
  return spans;
}

function emptyBlock(opening: Token): Block {
  switch (opening.type) {
    case 'heading_open':
      return { kind: 'heading', spans: [] };
    case 'blockquote_open':
      return { kind: 'callout', spans: [] };
    case 'bullet_list_open':
      return { kind: 'list', start: null, items: [] };
    case 'ordered_list_open':
      return { kind: 'list', start: Number(opening.attrGet('start') ?? 1), items: [] };
    default:
      return { kind: 'paragraph', spans: [] };
  }
}

/** Blocks inside a quotation or a list item become lines of it, which keeps the tree flat. */
function addTo(block: Block, { type, level, children }: Token): void {
  if (block.kind === 'list' && type === 'list_item_open' && level === 1) block.items.push([]);
  const spans = block.kind === 'list' ? block.items.at(-1) : block.spans;
  if (!spans || !children) return;
  if (spans.length > 0) spans.push({ text: '\n' });
  spans.push(...spansOf(children));
}

/**
 * Reads headings, lists, quotations, bold, italic and https links. HTML stays as it was typed, and
 * an image or any other link leaves only its words. The phone is sent the result and never parses.
 */
export function parseMarkdown(markdown: string): Block[] {
  const blocks: Block[] = [];
  for (const token of parser.parse(markdown, {})) {
    const current = blocks.at(-1);
    if (token.level === 0 && token.nesting === 1) blocks.push(emptyBlock(token));
    else if (current) addTo(current, token);
  }
  return blocks;
}

/** The parser would drop whatever is 20 levels deep. A list uses two levels, and a quotation one. */
export function isNestedTooDeep(markdown: string): boolean {
  return parser.parse(markdown, {}).some(({ level }) => level > 17);
}
