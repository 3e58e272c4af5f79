import { isDeepStrictEqual } from 'node:util';
import type { KitStatus } from '@rowan/core/kits/status';
import type { Sex } from '@rowan/core/profile/profile';
import { deliverKit, dispatchKit, receiveKit } from '../harness/kits';
import {
  abnormalValues,
  labAnswers,
  type LabValues,
  normalValues,
  rejectedValues,
  sameDayValues,
} from '../harness/lab';
import type { World } from '../harness/world';

export interface KitOutside {
  id: string;
  email: string;
  sex: Sex;
  status: KitStatus;
  collection: 'home' | 'clinic';
  markerCodes: string[];
}

interface KitMove {
  label: string;
  isOffered(kit: KitOutside): boolean;
  play(world: World, kit: KitOutside): Promise<unknown>;
}

const BEFORE_THE_LAB: KitStatus[] = ['dispatched', 'delivered', 'collected', 'posted'];

/** Answering a kit that has been answered already sends a correction. */
function labAnswer(label: string, values: (kit: KitOutside, sex: Sex) => LabValues): KitMove {
  return {
    label: `Lab: ${label}`,
    isOffered: ({ status }) => status !== 'ordered' && status !== 'cancelled',
    play: (world, kit) => labAnswers(world, kit, values(kit, kit.sex)),
  };
}

const sameDay = labAnswer('same-day', sameDayValues);

const canBeSameDay = (kit: KitOutside): boolean =>
  !isDeepStrictEqual(sameDayValues(kit), normalValues(kit));

/** What the shipper and the lab can do to a kit, each through its own real route. */
export const KIT_MOVES: KitMove[] = [
  {
    label: 'Ship',
    isOffered: ({ status }) => status === 'ordered',
    play: dispatchKit,
  },
  { label: 'Deliver', isOffered: ({ status }) => status === 'dispatched', play: deliverKit },
  {
    label: 'Arrive at the lab',
    isOffered: ({ status }) => BEFORE_THE_LAB.includes(status),
    play: receiveKit,
  },
  labAnswer('normal', normalValues),
  labAnswer('abnormal', abnormalValues),
  { ...sameDay, isOffered: (kit) => sameDay.isOffered(kit) && canBeSameDay(kit) },
  labAnswer('rejected', (kit) => rejectedValues(kit)),
];
