export const GOALS = [
  'energy',
  'heart',
  'blood_sugar',
  'weight',
  'fitness',
  'liver',
  'hormones',
  'general',
] as const;
export type Goal = (typeof GOALS)[number];

export const GOAL_NAMES: Record<Goal, string> = {
  energy: 'More energy',
  heart: 'A healthy heart',
  blood_sugar: 'Steady blood sugar',
  weight: 'A healthy weight',
  fitness: 'Better fitness',
  liver: 'A healthy liver',
  hormones: 'Hormone health',
  general: 'Staying well',
};
