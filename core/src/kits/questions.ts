import type { CalendarDate } from '../calendar';
import { preparationFor } from '../markers/preparation';
import { ageOn } from '../profile/age';
import type { Profile } from '../profile/profile';
import type { PreTestAnswers } from './answers';

export type YesNoQuestion = Exclude<keyof PreTestAnswers, 'medicines'>;

export const ASK_ABOUT_PREGNANCY_UNDER = 56;

/** Only what could change how this person's results are read. Everyone is asked about medicines. */
export function questionsFor(
  markerCodes: readonly string[],
  { sexAtBirth, dob }: Pick<Profile, 'sexAtBirth' | 'dob'>,
  today: CalendarDate,
): YesNoQuestion[] {
  const preparation = preparationFor(markerCodes).map(({ code }) => code);
  const matters: [YesNoQuestion, boolean][] = [
    ['fasted', preparation.includes('fast')],
    ['biotin', preparation.includes('no_biotin')],
    ['recentIllness', preparation.includes('when_well')],
    ['pregnant', sexAtBirth === 'female' && ageOn(dob, today) < ASK_ABOUT_PREGNANCY_UNDER],
  ];
  return matters.filter(([, isAsked]) => isAsked).map(([question]) => question);
}
