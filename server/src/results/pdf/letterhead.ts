import {
  DROP,
  DROP_PLACE,
  LEAF_PLACE,
  LEAFLET,
  LEAFLET_PLACES,
  PAINTS,
  STEM,
} from '@rowan/core/brand';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { SAMPLE_TYPES, sampleTakenAt } from '@rowan/core/results/result-set';
import { MARGIN, type Paper, WIDTH } from './paper';
import { formatDate, formatMoment, type Subject } from './subject';

export const TITLE = 'Blood test report';

const FACTS_ACROSS = 4;
const SEXES = { female: 'Female', male: 'Male' };

/** PDFKit reads an SVG path but not an SVG transform, which is how the logo places its parts. */
function fillShape(paper: Paper, path: string, transform: string, color: string): void {
  paper.save();
  for (const [, step, figures = ''] of transform.matchAll(/(\w+)\((.+?)\)/g)) {
    const [first = 0, second = 0] = figures.split(' ').map(Number);
    if (step === 'translate') paper.translate(first, second);
    if (step === 'rotate') paper.rotate(first);
    if (step === 'scale') paper.scale(first);
  }
  paper.path(path).fill(color).restore();
}

function drawLogo(paper: Paper): void {
  const { leaf, berry } = PAINTS.light;
  const logo = `translate(${MARGIN - 5} ${MARGIN - 5}) scale(0.34)`;
  fillShape(paper, STEM, `${logo} ${LEAF_PLACE}`, leaf);
  for (const place of LEAFLET_PLACES)
    fillShape(paper, LEAFLET, `${logo} ${LEAF_PLACE} ${place}`, leaf);
  fillShape(paper, DROP, `${logo} ${DROP_PLACE}`, berry);
  paper.style('brand', leaf).text('Rowan', MARGIN + 29, MARGIN);
}

function factsOf({ set, profile }: Subject): [label: string, value: string | null][] {
  const takenAt = sampleTakenAt(set);
  return [
    ['Date of birth', formatDate(profile.dob)],
    ['Sex at birth', SEXES[profile.sexAtBirth]],
    ['Sample', SAMPLE_TYPES[set.collection]],
    ['Kit ID', formatKitId(set.kitId)],
    ['Taken (UK time)', takenAt && formatMoment(takenAt)],
    ['Received by the lab', formatMoment(set.receivedAt)],
    ['Released', set.releasedAt && formatMoment(set.releasedAt)],
    ['Reviewed by', set.gpName],
  ];
}

function drawFacts(paper: Paper, facts: ReturnType<typeof factsOf>): void {
  const width = WIDTH / FACTS_ACROSS;
  const top = paper.y + 6;
  const bottoms = facts.map(([label, value], column) => {
    paper.style('note').text(label, MARGIN + column * width, top, { width });
    return paper.style('strong').text(value ?? 'Not recorded', { width }).y;
  });
  paper.y = Math.max(...bottoms);
}

export function drawLetterhead(paper: Paper, subject: Subject): void {
  const isCorrected = subject.set.corrections.length > 0;
  drawLogo(paper);
  paper
    .style('title')
    .text(isCorrected ? `${TITLE} (corrected)` : TITLE, MARGIN, MARGIN + 6, { align: 'right' });
  paper.y = MARGIN + 35;
  paper.rule(PAINTS.light.leaf);

  paper.style('title').text(subject.profile.name.normalize(), MARGIN, paper.y + 10);
  const facts = factsOf(subject);
  drawFacts(paper, facts.slice(0, FACTS_ACROSS));
  drawFacts(paper, facts.slice(FACTS_ACROSS));
}

/** Pages get separated, so each one says whose it is. */
export function drawFooters(paper: Paper, { set, profile }: Subject): void {
  const { count } = paper.bufferedPageRange();
  const whose = `${profile.name.normalize()}, born ${formatDate(profile.dob)}. Kit ${formatKitId(set.kitId)}.`;
  for (let page = 0; page < count; page++) {
    paper.switchToPage(page);
    paper.y = paper.page.height - 48;
    const top = paper.y + 6;
    // A stated height stops text in the bottom margin from starting another page.
    const height = 22;
    paper.rule().style('note');
    paper.text(whose, MARGIN, top, { width: WIDTH - 70, height, ellipsis: true });
    paper.text(`Page ${page + 1} of ${count}`, MARGIN, top, {
      width: WIDTH,
      height,
      align: 'right',
    });
  }
}
