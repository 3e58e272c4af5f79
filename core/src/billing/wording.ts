import type { Frequency, TestPackage } from './order';

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  1: 'Every month',
  2: 'Every 2 months',
  3: 'Every 3 months',
  6: 'Every 6 months',
  12: 'Every year',
};

export const COLLECTION_NAMES: Record<TestPackage['collection'], string> = {
  home: 'Finger-prick at home',
  clinic: 'Nurse at a clinic',
};

/** Completes a sentence: "£48 every 3 months". */
export const howOften = (months: Frequency): string => FREQUENCY_NAMES[months].toLowerCase();
