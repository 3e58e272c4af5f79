import type { Audience } from '@rowan/core/content/draft';
import type { ContentItem } from '@rowan/core/content/item';
import { getMarker } from '@rowan/core/markers/catalogue';
import { type Goal, GOAL_NAMES } from '@rowan/core/profile/goals';
import type { Flag } from '@rowan/core/results/marker-result';
import { type ActionCode, proposeAction } from '../clinical/advice/actions';

/** All that picking knows of a customer. */
export interface Reader {
  /** The newest released flag of each marker. */
  flags: Map<string, Flag>;
  goals: Goal[];
  blockedActions: string[];
  actionCaution: string | null;
}

export type Match = Pick<ContentItem, 'reason' | 'pickedFor' | 'caution'>;

/** The reader's flagged markers that the item is written for. */
function markersMet({ whenLow, whenHigh }: Audience, { flags }: Reader): string[] {
  return [
    ...whenLow.filter((code) => flags.get(code) === 'low'),
    ...whenHigh.filter((code) => flags.get(code) === 'high'),
  ];
}

const goalsMet = (audience: Audience, reader: Reader): Goal[] =>
  audience.goals.filter((goal) => reader.goals.includes(goal));

/** Advice for raising a marker is wrong for someone whose marker is high, and the other way round. */
export function isSuitable(audience: Audience, reader: Reader): boolean {
  const met = markersMet(audience, reader);
  const reversed = { ...audience, whenLow: audience.whenHigh, whenHigh: audience.whenLow };
  const isOpposed = markersMet(reversed, reader).some((code) => !met.includes(code));
  return !isOpposed && !audience.actions.some((code) => reader.blockedActions.includes(code));
}

/** Any flagged marker outweighs all goals. Among equals, the item about fewer things wins. */
export function scoreOf(audience: Audience, reader: Reader): number {
  const topics = new Set([...audience.whenLow, ...audience.whenHigh, ...audience.goals]).size;
  const score = 100 * markersMet(audience, reader).length + goalsMet(audience, reader).length;
  return score > 0 ? score + 1 / (topics + 1) : 0;
}

export function matchOf(audience: Audience, reader: Reader): Match {
  const [marker] = markersMet(audience, reader);
  const [goal] = goalsMet(audience, reader);
  const caution =
    audience.actions
      .map((code) => proposeAction(code as ActionCode, reader.actionCaution).caution)
      .find(Boolean) ?? null;

  if (marker) {
    const reason = `${getMarker(marker).shortName} was ${reader.flags.get(marker)} when you last tested it`;
    return { pickedFor: 'result', reason, caution };
  }
  if (goal) {
    return {
      pickedFor: 'goal',
      reason: `For your goal: ${GOAL_NAMES[goal].toLowerCase()}`,
      caution,
    };
  }
  return { pickedFor: 'everyone', reason: 'From the Rowan library', caution };
}
