type Cell = string | number | null | undefined;

const row = (cells: Cell[]): string =>
  `| ${cells.map((cell) => String(cell ?? '') || '–').join(' | ')} |`;

export function table(headings: string[], rows: Cell[][]): string {
  return [headings, headings.map(() => '---'), ...rows].map(row).join('\n');
}

export const paragraphs = (...parts: string[]): string => parts.join('\n\n');

export const codeList = (codes: readonly string[] = []): string =>
  codes.map((code) => `\`${code}\``).join(', ');
