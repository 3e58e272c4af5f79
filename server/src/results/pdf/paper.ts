import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PLAIN_COLORS } from '@rowan/core/palette';
import { create } from 'fontkit';
import PDFDocument from 'pdfkit';

const { resolve } = createRequire(import.meta.url);

/** Parsing a font takes longer than drawing a report. PDFKit takes a parsed one; its types lag. */
const parseFont = (file: string): string =>
  create(readFileSync(resolve(file))) as unknown as string;

// Figtree, which the app uses, has no Vietnamese, Greek or Cyrillic letters for names.
const REGULAR = parseFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const SEMIBOLD = parseFont('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

export const COLORS = PLAIN_COLORS.light;

const STYLES = {
  brand: { font: SEMIBOLD, size: 20, color: COLORS.text },
  title: { font: SEMIBOLD, size: 13, color: COLORS.text },
  body: { font: REGULAR, size: 8.5, color: COLORS.text },
  strong: { font: SEMIBOLD, size: 8.5, color: COLORS.text },
  label: { font: SEMIBOLD, size: 7.5, color: COLORS.textMuted },
  note: { font: REGULAR, size: 7.5, color: COLORS.textMuted },
};

export type Style = keyof typeof STYLES;

const A4_WIDTH = 595.28;
export const MARGIN = 38;
export const WIDTH = A4_WIDTH - 2 * MARGIN;

/** An A4 document that knows the report's type styles. */
export class Paper extends PDFDocument {
  constructor(title: string) {
    super({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 56 },
      font: REGULAR,
      lang: 'en-GB',
      info: { Title: title, Author: 'Rowan' },
      bufferPages: true,
    });
  }

  style(name: Style, color = STYLES[name].color): this {
    return this.font(STYLES[name].font, STYLES[name].size).fillColor(color);
  }

  rule(color = COLORS.border): this {
    return this.rect(MARGIN, this.y, WIDTH, 0.5).fill(color);
  }

  hasRoomFor(height: number): boolean {
    return this.y + height <= this.page.height - this.page.margins.bottom;
  }
}
