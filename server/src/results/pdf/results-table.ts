import { getMarker } from '@rowan/core/markers/catalogue';
import { formatRange, formatUnit, formatValue } from '@rowan/core/markers/format';
import { ACCENTS, MEANINGS, type Tint } from '@rowan/core/palette';
import { byPanel } from '@rowan/core/results/by-panel';
import { FLAG_WORDS } from '@rowan/core/results/flags';
import { type HistoryPoint, isReported } from '@rowan/core/results/history';
import type { Flag, MarkerResult } from '@rowan/core/results/marker-result';
import { COLORS, MARGIN, type Paper, type Style, WIDTH } from './paper';
import { formatShortDate, type Subject } from './subject';

const ROW_HEIGHT = 14;
const PADDING = 3;

const COLUMNS = [
  { heading: 'Marker', width: 132 },
  { heading: 'Result', width: 42, isFigure: true },
  { heading: 'Unit', width: 62 },
  { heading: 'Range', width: 70 },
  { heading: 'Flag', width: 55 },
  { heading: 'Previous', width: 36, isFigure: true },
  { heading: '', width: 42 },
  { heading: 'Before', width: 36, isFigure: true },
  { heading: '', width: 44 },
];

const ABBREVIATION = /\((\w*[A-Z]{2}\w*)\)$/;

/** A doctor reads "Alanine aminotransferase (ALT)" faster as "ALT". */
function nameForDoctors(markerCode: string): string {
  const { name } = getMarker(markerCode);
  return ABBREVIATION.exec(name)?.[1] ?? name;
}

const TINTS: Partial<Record<Flag, Tint>> = { low: MEANINGS.low.light, high: MEANINGS.high.light };

type Cell = [text: string, style: Style, color?: string];

function drawRow(paper: Paper, cells: Cell[], wash?: string): void {
  const top = paper.y;
  if (wash) paper.rect(MARGIN, top + 0.5, WIDTH, ROW_HEIGHT).fill(wash);
  let left = MARGIN;
  COLUMNS.forEach(({ width, isFigure }, column) => {
    const [text = '', style = 'body', color] = cells[column] ?? [];
    paper.style(style, color);
    const x = isFigure ? left + width - PADDING - paper.widthOfString(text) : left + PADDING;
    paper.text(text, x, top + 10.3, { lineBreak: false, baseline: 'alphabetic' });
    left += width;
  });
  paper.y = top + ROW_HEIGHT;
  paper.rule();
}

function cellsOf(result: MarkerResult, { set, earlier }: Subject): Cell[] {
  const { markerCode, flag } = result;
  const ink = TINTS[flag]?.ink;
  const isCorrected = set.corrections.some(({ was }) => was.markerCode === markerCode);
  const toCells = (point: HistoryPoint): Cell[] => [
    [formatValue(point), 'body'],
    [formatShortDate(point.sampledAt), 'note'],
  ];
  return [
    [nameForDoctors(markerCode) + (isCorrected ? ' †' : ''), 'body'],
    [isReported(result) ? formatValue(result) : '–', 'strong', ink],
    [formatUnit(result.unit), 'note'],
    [formatRange(result), 'body'],
    [FLAG_WORDS[flag], flag === 'normal' ? 'body' : 'strong', ink],
    ...(earlier.get(markerCode) ?? []).flatMap(toCells),
  ];
}

function drawHeadings(paper: Paper): void {
  drawRow(
    paper,
    COLUMNS.map(({ heading }) => [heading, 'label']),
    COLORS.sunken,
  );
}

/** A panel is never split between pages, and each page repeats the headings. */
export function drawResults(paper: Paper, subject: Subject): void {
  paper.y += 12;
  byPanel(subject.set.markers).forEach(({ name, results }, index) => {
    const startsPage = !paper.hasRoomFor((results.length + 2) * ROW_HEIGHT);
    if (startsPage) paper.addPage();
    if (startsPage || index === 0) drawHeadings(paper);
    drawRow(paper, [[name, 'strong', ACCENTS.leaf.light.ink]]);
    for (const result of results)
      drawRow(paper, cellsOf(result, subject), TINTS[result.flag]?.wash);
  });
}
