import { MARKERS } from '@rowan/core/markers/catalogue';
import { formatRange } from '@rowan/core/markers/format';
import type { Marker } from '@rowan/core/markers/marker';
import { preparationFor } from '@rowan/core/markers/preparation';
import { rangeFor } from '@rowan/core/markers/range';
import type { Sex } from '@rowan/core/profile/profile';
import { FORMULAS } from '@rowan/server/clinical/formulas';
import {
  LAB_FACTS,
  type Conversion,
  type FigureGroup,
  type Threshold,
} from '@rowan/server/clinical/lab-facts';
import { codeList, paragraphs, table } from './markdown';

const forSex = (text: string, sex?: Sex): string => (sex ? `${text} (${sex})` : text);

function rangeWords({ code, sexSpecific }: Marker): string {
  const words = (sex: Sex): string => formatRange({ markerCode: code, ...rangeFor(code, sex) });
  return sexSpecific ? `${words('female')} (female); ${words('male')} (male)` : words('female');
}

function thresholdWords(thresholds: Threshold[]): string {
  return thresholds.map(({ is, limit, sex }) => forSex(`${is} ${limit}`, sex)).join('; ');
}

function conversionWords({ from, factor, subtract }: Conversion): string {
  return subtract ? `(${from} − ${subtract}) × ${factor}` : `${from} × ${factor}`;
}

function handlingWords({ tube, preparation, minRetestDays }: Marker): string {
  const retest = minRetestDays
    ? `retest after ${minRetestDays} days`
    : 'one test is usually enough';
  return [tube === 'edta' ? 'EDTA' : 'Serum', codeList(preparation), retest]
    .filter(Boolean)
    .join('; ');
}

function figuresOf(marker: Marker): [string, string | undefined, FigureGroup?][] {
  const facts = LAB_FACTS[marker.code];
  const [loinc, ...otherLoinc] = facts.loinc;
  const { risePct, fallPct, sex } = marker.referenceChange;
  const bands = marker.bands.map((band) =>
    forSex(
      `${band.upTo === null ? 'above that' : `up to ${band.upTo}`}: ${band.wording}`,
      band.sex,
    ),
  );
  return [
    ['Range', rangeWords(marker), 'range'],
    ['Bands', bands.join('; '), 'bands'],
    ['Soon threshold', thresholdWords(facts.soon), 'soon'],
    ['Same-day threshold', thresholdWords(facts.sameDay), 'sameDay'],
    ['Impossible', `< ${facts.impossible.below}; > ${facts.impossible.above}`, 'impossible'],
    ['Formula', FORMULAS[marker.code]?.words, 'formula'],
    ['Real change', forSex(`beyond +${risePct}% or ${fallPct}%`, sex), 'variation'],
    ['Conversions', facts.conversions.map(conversionWords).join('; '), 'conversions'],
    ['Handling', handlingWords(marker), 'handling'],
    ['LOINC', loinc, 'loinc'],
    ['Other LOINC', otherLoinc.join(', ')],
    ['SNOMED CT', facts.snomed.join(', ')],
  ];
}

function statusOf({ code }: Marker, group?: FigureGroup): string {
  const sources = group && LAB_FACTS[code].provenance[group];
  return Array.isArray(sources) ? `checked: ${sources.join(', ')}` : 'unchecked';
}

function describeMarker(marker: Marker): string {
  const figures = figuresOf(marker).filter(([, words]) => words);
  return paragraphs(
    `### ${marker.name}`,
    `Unit: ${marker.unit}. Decimal places: ${marker.decimals}.`,
    table(
      ['Figure', 'Value', 'Status'],
      figures.map(([name, words, group]) => [name, words, statusOf(marker, group)]),
    ),
    table(
      ['When', 'The customer reads'],
      [
        ['always', `${marker.description} ${marker.explanation}`],
        ...Object.entries(marker.meaning),
      ],
    ),
  );
}

export const markerSection = paragraphs(
  '## Markers',
  'Ranges are for adults who are not pregnant. Every real-change figure rests on an assumed lab variation, even where the within-person variation is checked, and comes from venous samples: posted finger-prick samples probably vary more. A conversion that only changes a prefix is arithmetic and has no source.',
  ...MARKERS.map(describeMarker),
);

export const preparationSection = paragraphs(
  '## Preparation',
  table(
    ['Step', 'The customer reads'],
    preparationFor(MARKERS.map(({ code }) => code)).map(({ code, title, text }) => [
      codeList([code]),
      `**${title}.** ${text}`,
    ]),
  ),
);
