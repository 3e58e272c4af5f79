import { randomUUID } from 'node:crypto';
import type { Kit } from '@rowan/core/kits/kit';
import type { Receipt } from '@rowan/core/lab/intake';
import { getMarker } from '@rowan/core/markers/catalogue';
import { measuredCodes } from '@rowan/core/markers/selection';
import type { Sex } from '@rowan/core/profile/profile';
import type { Comparator, RejectReason } from '@rowan/core/results/marker-result';
import type { World } from './world';

export interface SentObservation {
  code: string;
  value?: number | string;
  unit?: string;
  comparator?: Comparator;
  rejectReason?: RejectReason;
  status?: string;
}

/** By marker code: a number in Rowan's unit, text such as "<0.01", or the observation's fields. */
export type LabValues = Record<string, number | string | Omit<SentObservation, 'code'>>;

type OrderedKit = Pick<Kit, 'id' | 'markerCodes'>;
type Figures = [normal: number, abnormal: number, sameDay?: number];

const FIGURES: Record<string, Figures | Record<Sex, Figures>> = {
  alt: [22, 68, 640],
  alp: [74, 155],
  ggt: [24, 92],
  bilirubin: [9, 29, 130],
  albumin: [44, 33, 18],
  total_protein: [71, 58],
  hba1c: [35, 44, 112],
  vitamin_d: [78, 34, 420],
  active_b12: [84, 31],
  total_b12: [420, 188],
  folate: [9.6, 3.4],
  total_cholesterol: [4.4, 6.3],
  hdl: [1.6, 0.9],
  triglycerides: [1.1, 2.9, 24],
  apob: [0.82, 1.28],
  apoa1: [1.52, 0.94],
  lpa: [28, 140],
  tsh: [1.84, 5.9, 120],
  ft4: [16.2, 10.8, 58],
  ft3: [4.7, 2.8, 24],
  tpo_ab: [11, 96],
  tg_ab: [18, 190],
  testosterone: { female: [1.1, 2.6], male: [18.4, 7.2] },
  shbg: [48, 14],
  ferritin: [86, 21, 12000],
  iron: [18.2, 7.4, 82],
  tibc: [60, 82],
  creatinine: [66, 118, 260],
  urea: [5.1, 9.4, 34],
  urate: [280, 480],
  hs_crp: [0.8, 5.6, 130],
};

function valuesFor(kit: OrderedKit, sex: Sex, pick: (figures: Figures) => number): LabValues {
  return Object.fromEntries(
    measuredCodes(kit.markerCodes).map((code) => {
      const figures = FIGURES[code];
      if (!figures) throw new Error(`The sample lab has no figures for ${code}`);
      return [code, pick(Array.isArray(figures) ? figures : figures[sex])];
    }),
  );
}

export function normalValues(kit: OrderedKit, sex: Sex = 'female'): LabValues {
  return valuesFor(kit, sex, ([normal]) => normal);
}

/** Every measured marker a little outside its range. */
export function abnormalValues(kit: OrderedKit, sex: Sex = 'female'): LabValues {
  return valuesFor(kit, sex, ([, abnormal]) => abnormal);
}

/** Same-day for each marker that can be, which cholesterol, for one, cannot. The rest are normal. */
export function sameDayValues(kit: OrderedKit, sex: Sex = 'female'): LabValues {
  return valuesFor(kit, sex, ([normal, , sameDay]) => sameDay ?? normal);
}

export function rejectedValues(
  kit: OrderedKit,
  rejectReason: RejectReason = 'haemolysed',
): LabValues {
  return Object.fromEntries(measuredCodes(kit.markerCodes).map((code) => [code, { rejectReason }]));
}

/** A JSON message with a normal value for each marker that `values` leaves out. */
export function labMessage(
  kit: OrderedKit,
  values: LabValues = {},
): { messageId: string; kitId: string; observations: SentObservation[] } {
  const observations = Object.entries({ ...normalValues(kit), ...values }).map(([code, given]) => ({
    code,
    unit: getMarker(code).unit,
    ...(typeof given === 'object' ? given : { value: given }),
  }));
  return { messageId: randomUUID(), kitId: kit.id, observations };
}

/** The sample lab answers a kit. Answering again with other values is a correction. */
export async function labAnswers(
  world: World,
  kit: OrderedKit,
  values?: LabValues,
): Promise<Receipt> {
  const lab = await world.as('lab');
  const receipt = await lab.post<Receipt>('/lab/results', labMessage(kit, values));
  if (receipt.status === 'held')
    throw new Error(`The message was held: ${receipt.causes[0]?.message}`);
  return receipt;
}
