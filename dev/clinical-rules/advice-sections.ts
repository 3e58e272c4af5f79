import { getMarker } from '@rowan/core/markers/catalogue';
import { GOAL_NAMES, GOALS } from '@rowan/core/profile/goals';
import { REFERRALS, type Referral } from '@rowan/core/results/guidance';
import { ACTION_CODES, ACTIONS, PREGNANCY_CAUTION } from '@rowan/server/clinical/advice/actions';
import { BLOCKS } from '@rowan/server/clinical/advice/blocks';
import { GOAL_PLANS } from '@rowan/server/clinical/advice/goal-table';
import { HABIT_LINKS } from '@rowan/server/clinical/advice/habit-links';
import { MOST_PLAN_ACTIONS } from '@rowan/server/clinical/advice/plan-goals';
import { RULES } from '@rowan/server/clinical/advice/rulebook';
import { THRESHOLD_RULES } from '@rowan/server/clinical/advice/rules/thresholds';
import { TIME_FRAMES, wordingOf } from '@rowan/server/clinical/advice/time-frames';
import { codeList, paragraphs, table } from './markdown';

const levelName = (referral: Referral): string => referral.replace('_', ' ');

const actionList = (codes: string[]): string =>
  codes === ACTION_CODES ? 'every action' : codeList(codes);

export const timeFrameSection = paragraphs(
  '## GP levels',
  'A result takes the highest level among its advice. When that is soon or same day, slower advice loses its own appointment and retest sentences. Advice that needs no GP is left out when it is about a same-day value. Warnings about symptoms always stay.',
  table(
    ['Level', 'The customer reads'],
    REFERRALS.map((level) => [levelName(level), TIME_FRAMES[level]]),
  ),
);

export const ruleSection = paragraphs(
  '## Advice',
  'Status covers only the figures in the condition: the wording, the GP level and the choice of actions are unchecked throughout. A product choice cites background reading, which is not evidence for the rule. T01 and T02 give one item for each marker that no equally urgent advice names. Words in braces are filled in for the customer.',
  table(
    ['Id', 'When', 'Wording', 'GP level', 'Actions', 'Source', 'Status'],
    [...THRESHOLD_RULES, ...RULES].map((rule) => [
      rule.id,
      rule.when.words,
      wordingOf(rule, rule.gp),
      levelName(rule.gp),
      codeList(rule.actions),
      rule.source,
      rule.status,
    ]),
  ),
);

export const actionSection = paragraphs(
  '## Actions',
  'Only the vitamin D dose (NHS-VITD) and the 14 units (NHS-ALCOHOL) are checked.',
  table(
    ['Action', 'How often', 'Wording', 'Kind'],
    Object.entries(ACTIONS).map(([code, { cadence, text, kind }]) => [
      codeList([code]),
      cadence,
      text,
      kind,
    ]),
  ),
  `When the customer is ${PREGNANCY_CAUTION.when.words}, an action of any of these kinds adds: “${PREGNANCY_CAUTION.text}”`,
);

export const blockSection = paragraphs(
  '## Blocks',
  'A lasting block also reads the last known value, however old, of a marker that this test lacks. The alcohol limits, the B12 cut-offs and the iron ranges are checked; everything else here is unchecked.',
  table(
    ['Id', 'When', 'Lasting', 'Removes', 'Why', 'Source'],
    BLOCKS.map((block) => [
      block.id,
      block.when.words,
      block.isLasting ? 'yes' : 'no',
      actionList(block.removes),
      block.why,
      block.source ?? 'product choice',
    ]),
  ),
);

export const goalSection = paragraphs(
  '## Plans',
  `A plan takes up to ${MOST_PLAN_ACTIONS} unblocked actions from the last three columns, in that order, with stopping smoking ahead of other proposed actions. A goal is not offered when one of its essential actions is blocked. All of this is an unchecked product choice.`,
  table(
    ['Goal', 'Suggested by', 'Essential', 'If advice proposed it', 'To fill the plan'],
    GOALS.map((goal) => {
      const { suggestedBy, essential, ifProposed, staples } = GOAL_PLANS[goal];
      const flags = Object.entries(suggestedBy).map(
        ([code, flag]) => `${getMarker(code).shortName} ${flag}`,
      );
      return [
        GOAL_NAMES[goal],
        flags.join(', '),
        codeList(essential),
        actionList(ifProposed),
        codeList(staples),
      ];
    }),
  ),
);

export const insightSection = paragraphs(
  '## Lifestyle insights',
  'An insight shows when its condition holds and one of its markers has a value. None shows beside a same-day result. All are unchecked.',
  table(
    ['Id', 'When', 'Markers', 'Wording', 'Source'],
    HABIT_LINKS.map((link) => [
      link.id,
      link.when.words,
      link.markers.map((code) => getMarker(code).shortName).join(', '),
      `**${link.title}.** ${link.says} {the customer's values} ${link.outlook}`,
      link.source,
    ]),
  ),
);
