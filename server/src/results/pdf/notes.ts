import type { PreTestAnswers } from '@rowan/core/kits/answers';
import { getMarker } from '@rowan/core/markers/catalogue';
import { NOT_REPORTED_WORDING } from '@rowan/core/markers/not-reported';
import { describeCorrection } from '@rowan/core/results/corrections';
import type { ResultSet } from '@rowan/core/results/result-set';
import { MARGIN, type Paper, WIDTH } from './paper';
import { formatDate } from './subject';

const HEADING_AND_TWO_LINES = 44;

const ANSWER_LABELS = [
  ['fasted', 'Fasted'],
  ['biotin', 'Biotin'],
  ['pregnant', 'Pregnant'],
  ['recentIllness', 'Recent illness'],
] as const;

/** A heading over its paragraphs. With no paragraphs, nothing is drawn. */
export function drawNote(
  paper: Paper,
  heading: string,
  paragraphs: string[],
  color?: string,
): void {
  if (paragraphs.length === 0) return;
  if (!paper.hasRoomFor(HEADING_AND_TWO_LINES)) paper.addPage();
  const text = paragraphs.join('\n').normalize().replaceAll('\t', ' ');
  paper.style('strong', color).text(heading, MARGIN, paper.y + 9, { lineGap: 1.5 });
  paper.style('body', color).text(text, { width: WIDTH, lineGap: 1.5 });
}

export function correctionNotes({ corrections, markers }: ResultSet): string[] {
  return corrections.map(
    (correction) =>
      `${formatDate(correction.correctedAt)}: ${describeCorrection(correction, markers)}`,
  );
}

export function notReportedNotes({ markers }: ResultSet): string[] {
  return markers.flatMap(({ markerCode, rejectReason }) => {
    if (!rejectReason) return [];
    return `${getMarker(markerCode).name}: ${NOT_REPORTED_WORDING[rejectReason].label.toLowerCase()}.`;
  });
}

export function answerNotes(answers: PreTestAnswers | null): string[] {
  if (!answers) return [];
  const given = ANSWER_LABELS.filter(([question]) => answers[question] !== null).map(
    ([question, label]) => `${label}: ${answers[question] ? 'yes' : 'no'}.`,
  );
  if (answers.medicines) given.push(`Medicines: ${answers.medicines}`);
  return given.length > 0 ? [given.join(' ')] : [];
}
