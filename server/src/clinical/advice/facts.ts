import { daysBetween, inLondon, londonDate, type Instant } from '@rowan/core/calendar';
import type { PreTestAnswers } from '@rowan/core/kits/answers';
import { roundHalfUp } from '@rowan/core/markers/rounding';
import { ageOn } from '@rowan/core/profile/age';
import type { ProfileDetails, Sex } from '@rowan/core/profile/profile';
import type { DraftMarkerResult, MarkerResult } from '@rowan/core/results/marker-result';
import Big from 'big.js';

export type HealthProfile = Omit<ProfileDetails, 'name' | 'phone' | 'goals'>;

export interface EarlierTest {
  sampledAt: Date | Instant;
  markers: readonly MarkerResult[];
}

export interface AdviceInput {
  results: readonly DraftMarkerResult[];
  /** Released tests, in any order. Any that was not sampled before this one is ignored. */
  earlier: readonly EarlierTest[];
  profile: HealthProfile;
  answers: PreTestAnswers;
  sampledAt: Date | Instant;
}

export interface EarlierResult extends MarkerResult {
  daysAgo: number;
}

/** All that a rule may read. Age, month and hour are at collection, in London. */
export interface Facts extends Pick<AdviceInput, 'results' | 'profile' | 'answers'> {
  /** Earlier results that have a value, newest first. */
  history: EarlierResult[];
  sex: Sex;
  age: number;
  bmi: number;
  units: number;
  month: number;
  hour: number;
}

const timeOf = ({ sampledAt }: Pick<EarlierTest, 'sampledAt'>): number =>
  new Date(sampledAt).getTime();

function historyBefore(input: AdviceInput, day: string): EarlierResult[] {
  return input.earlier
    .filter((test) => timeOf(test) < timeOf(input))
    .sort((one, other) => timeOf(other) - timeOf(one))
    .flatMap(({ sampledAt, markers }) => {
      const daysAgo = daysBetween(londonDate(sampledAt), day);
      return markers
        .filter(({ value }) => value !== null)
        .map((result) => ({ ...result, daysAgo }));
    });
}

function bodyMassIndex({ heightCm, weightKg }: HealthProfile): number {
  return roundHalfUp(new Big(weightKg).div(new Big(heightCm).div(100).pow(2)), 1);
}

export function gatherFacts(input: AdviceInput): Facts {
  const { results, profile, answers, sampledAt } = input;
  const day = londonDate(sampledAt);
  const clock = inLondon(sampledAt);
  return {
    results,
    profile,
    answers,
    history: historyBefore(input, day),
    sex: profile.sexAtBirth,
    age: ageOn(profile.dob, day),
    bmi: bodyMassIndex(profile),
    units: profile.alcoholUnitsWeek,
    month: clock.getMonth() + 1,
    hour: clock.getHours(),
  };
}

/** The results for these markers that have a value, in the order asked for. */
export function reportedOf({ results }: Facts, codes: readonly string[]): DraftMarkerResult[] {
  return codes.flatMap(
    (code) => results.find(({ markerCode, value }) => markerCode === code && value !== null) ?? [],
  );
}

export function isFlagged({ flag }: DraftMarkerResult): boolean {
  return flag === 'low' || flag === 'high';
}
