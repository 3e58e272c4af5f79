import type { Kit } from '@rowan/core/kits/kit';
import { type Tube, tubesFor } from '@rowan/core/markers/tubes';
import type { ReactNode } from 'react';
import { FillDrawing } from '../drawings/FillDrawing';
import { CleanDrawing, LancetDrawing, PlasterDrawing } from '../drawings/FingertipDrawings';
import { HydrateDrawing } from '../drawings/HydrateDrawing';
import { LabelDrawing } from '../drawings/LabelDrawing';
import { LayOutDrawing } from '../drawings/LayOutDrawing';
import { MixDrawing } from '../drawings/MixDrawing';
import { PostDrawing } from '../drawings/PostDrawing';
import { WarmDrawing } from '../drawings/WarmDrawing';
import { listTubes, nameTube } from '../wording';

export interface GuidePage {
  /** Pages of these kinds carry something more: the kit's plan, the timer, help or the form. */
  kind?: 'plan' | 'warm' | 'blood' | 'label';
  drawing?: ReactNode;
  title: string;
  instruction: string;
  tips: string[];
}

const gettingReady = (tubes: Tube[]): GuidePage[] => [
  {
    kind: 'plan',
    title: 'Before you start',
    instruction:
      'Allow 30 minutes. Most of that is getting your blood flowing, so that the rest is easy.',
    tips: [],
  },
  {
    drawing: <HydrateDrawing />,
    title: 'Drink some water',
    instruction: 'Have one or two large glasses, half an hour before you prick your finger.',
    tips: ["Water is fine even if you're fasting."],
  },
  {
    drawing: <LayOutDrawing tubes={tubes} />,
    title: 'Lay out your kit',
    instruction: `You'll fill ${listTubes(tubes)}. Set up on a surface below your waist.`,
    tips: [
      'Check the use-by date, take off each cap and stand the tube upright.',
      'Unwrap a plaster now, and have a tissue ready.',
    ],
  },
  {
    kind: 'warm',
    drawing: <WarmDrawing />,
    title: 'Warm your hands',
    instruction: 'Hold them in warm water for two minutes. Warm fingers give far more blood.',
    tips: ['Then swing your arms or walk about, and dry your hands well.'],
  },
  {
    drawing: <CleanDrawing />,
    title: 'Clean one finger',
    instruction: 'Wipe your ring or middle finger with the swab, and let it dry.',
    tips: ["Choose the hand that you don't write with."],
  },
  {
    kind: 'blood',
    drawing: <LancetDrawing />,
    title: 'Use the lancet',
    instruction:
      'Take off its cap. Press it firmly against the side of your fingertip until it clicks.',
    tips: ['Wipe away the first drop with a tissue.', 'Each lancet works only once.'],
  },
];

/** Each tube is mixed before the next is begun, or it would clot while it waited. */
const fillingAndMixing = (tube: Tube, index: number, tubes: Tube[]): GuidePage[] => [
  {
    kind: 'blood',
    drawing: <FillDrawing cap={tube.cap} />,
    title: `Fill the ${nameTube(tube, index, tubes)}`,
    instruction:
      'Keep your hand low. Stroke from palm to fingertip until the blood reaches the line.',
    tips: [
      'Rest for 3 or 4 seconds between strokes.',
      "Don't squeeze hard: it damages the blood cells.",
    ],
  },
  {
    kind: 'blood',
    drawing: <MixDrawing cap={tube.cap} />,
    title: `Mix the ${nameTube(tube, index, tubes)}`,
    instruction: 'Press its cap on straight away, then gently turn it over 10 times.',
    tips: ["Don't shake it, or pour blood from one tube to another."],
  },
];

const finishing = (tubes: Tube[]): GuidePage[] => [
  {
    kind: 'blood',
    drawing: <PlasterDrawing />,
    title: 'Put on a plaster',
    instruction: "That's the hard part done. Press on your finger with a tissue, then cover it.",
    tips: ["Call NHS 111 if it's still bleeding after 10 minutes of pressure."],
  },
  {
    kind: 'label',
    drawing: <LabelDrawing tubes={tubes} />,
    title: 'Label your sample',
    instruction: `Stick a label on ${tubes.length > 1 ? 'each' : 'the'} tube. Then record the time and your kit ID here.`,
    tips: ["The lab can't test a tube that has no label."],
  },
  {
    drawing: <PostDrawing />,
    title: 'Post it the same day',
    instruction:
      'Pack your sample and used lancets as the kit shows, and post it before the last collection.',
    tips: [
      'Check the time on the postbox: some are emptied only in the morning.',
      'Keep it at room temperature, away from sunlight and radiators.',
    ],
  },
];

export function pagesFor(kit: Kit): GuidePage[] {
  const tubes = tubesFor(kit.markerCodes, 'home');
  return [...gettingReady(tubes), ...tubes.flatMap(fillingAndMixing), ...finishing(tubes)];
}
