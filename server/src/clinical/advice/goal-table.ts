import type { MarkerCode } from '@rowan/core/markers/marker';
import type { Goal } from '@rowan/core/profile/goals';
import { ACTION_CODES, type ActionCode } from './actions';

interface GoalPlan {
  /** Results that point to this goal. Markers that habits cannot move are never listed. */
  suggestedBy: Partial<Record<MarkerCode, 'low' | 'high'>>;
  /** The goal makes no sense without these, so it is not offered if one is blocked. */
  essential?: ActionCode[];
  /** Included only when a rule proposed them for this result. */
  ifProposed: ActionCode[];
  /** Need no result to justify them. Each goal keeps three that only a same-day value blocks. */
  staples: ActionCode[];
}

export const GOAL_PLANS: Record<Goal, GoalPlan> = {
  energy: {
    suggestedBy: {
      vitamin_d: 'low',
      active_b12: 'low',
      total_b12: 'low',
      folate: 'low',
      ferritin: 'low',
    },
    ifProposed: [
      'vitd_supp',
      'vitd_food',
      'outdoors',
      'b12_food',
      'folate_food',
      'folic_supp',
      'iron_food',
      'tea_gap',
      'iron_supp',
    ],
    staples: ['sleep', 'walk', 'five_a_day'],
  },
  heart: {
    suggestedBy: {
      total_cholesterol: 'high',
      ldl: 'high',
      non_hdl: 'high',
      chol_hdl_ratio: 'high',
      apob: 'high',
      triglycerides: 'high',
      hdl: 'low',
      apoa1: 'low',
    },
    ifProposed: [
      'stop_smoking',
      'fat_swap',
      'oats_pulses',
      'oily_fish',
      'no_sugary_drinks',
      'walk',
      'strength',
      'drink_free',
    ],
    staples: ['walk', 'fat_swap', 'five_a_day'],
  },
  blood_sugar: {
    suggestedBy: { hba1c: 'high' },
    ifProposed: ['walk', 'wholegrain', 'no_sugary_drinks', 'portions', 'weigh_in', 'strength'],
    staples: ['walk', 'wholegrain', 'no_sugary_drinks'],
  },
  weight: {
    suggestedBy: {},
    essential: ['portions', 'weigh_in'],
    ifProposed: ['strength', 'drink_free'],
    staples: ['walk', 'no_sugary_drinks', 'five_a_day'],
  },
  fitness: {
    suggestedBy: {},
    ifProposed: ['stop_smoking', 'iron_food', 'vitd_supp'],
    staples: ['walk', 'strength', 'sleep', 'five_a_day'],
  },
  liver: {
    suggestedBy: { alt: 'high', ggt: 'high' },
    ifProposed: ['walk', 'drink_diary', 'drink_free', 'units_14', 'portions', 'weigh_in'],
    staples: ['drink_free', 'walk', 'no_sugary_drinks', 'five_a_day'],
  },
  hormones: {
    suggestedBy: { testosterone: 'low', free_testosterone: 'low' },
    ifProposed: ['sleep', 'strength', 'portions', 'drink_free'],
    staples: ['sleep', 'strength', 'walk', 'five_a_day'],
  },
  general: {
    suggestedBy: { urate: 'high' },
    ifProposed: ACTION_CODES,
    staples: ['walk', 'five_a_day', 'sleep'],
  },
};
