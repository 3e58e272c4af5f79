import type { Goal } from '../profile/goals';
import type { Sex } from '../profile/profile';
import type { MarkerCode } from './marker';
import { reportedCodes } from './selection';

const FOR_GOAL: Record<Goal, { all: MarkerCode[] } & Partial<Record<Sex, MarkerCode[]>>> = {
  energy: { all: ['vitamin_d', 'active_b12', 'ferritin', 'tsh'] },
  heart: { all: ['total_cholesterol', 'hdl', 'triglycerides', 'apob'] },
  blood_sugar: { all: ['hba1c', 'triglycerides'] },
  weight: { all: ['hba1c', 'tsh', 'alt', 'total_cholesterol', 'hdl'] },
  fitness: { all: ['ferritin', 'vitamin_d'], female: ['active_b12'], male: ['testosterone'] },
  liver: { all: ['alt', 'alp', 'ggt', 'bilirubin', 'albumin'] },
  hormones: { all: ['tsh', 'ft4'], female: ['fai'], male: ['free_testosterone'] },
  general: { all: ['total_cholesterol', 'hdl', 'hba1c', 'vitamin_d'] },
};

/** A starting selection for the builder. With no goals, it is the one for staying well. */
export function suggestedCodes(goals: readonly Goal[], sex: Sex): MarkerCode[] {
  const lists = goals.length > 0 ? goals.map((goal) => FOR_GOAL[goal]) : [FOR_GOAL.general];
  return reportedCodes(lists.flatMap((list) => [...list.all, ...(list[sex] ?? [])]));
}
