import { buffer } from 'node:stream/consumers';
import { MEANINGS } from '@rowan/core/palette';
import { TIME_FRAMES } from '../../clinical/advice/time-frames';
import { drawFooters, drawLetterhead, TITLE } from './letterhead';
import { answerNotes, correctionNotes, drawNote, notReportedNotes } from './notes';
import { Paper } from './paper';
import { drawResults } from './results-table';
import type { Subject } from './subject';

/** The report that a customer hands to their own GP. */
export function renderReport(subject: Subject): Promise<Buffer> {
  const { set, answers } = subject;
  const timeFrame = TIME_FRAMES[set.referral ?? 'none'];
  const urgentInk = set.referral === 'same_day' ? MEANINGS.urgent.light.ink : undefined;
  const paper = new Paper(TITLE);

  drawLetterhead(paper, subject);
  drawNote(paper, 'Advice given', timeFrame ? [timeFrame] : [], urgentInk);
  drawResults(paper, subject);
  drawNote(paper, '† Corrected by the lab', correctionNotes(set));
  drawNote(paper, 'Not reported', notReportedNotes(set));
  drawNote(paper, 'Self-reported with the sample', answerNotes(answers));
  drawNote(paper, "The reviewing GP's comment", [set.gpComment]);
  drawFooters(paper, subject);

  paper.end();
  return buffer(paper);
}
