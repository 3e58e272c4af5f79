import { type Goal, GOAL_NAMES, GOALS } from '@rowan/core/profile/goals';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { IconName } from '@/components/ui/Icon';
import type { ProfileFieldProps } from './useProfileForm';

export const GOAL_ICONS: Record<Goal, IconName> = {
  energy: 'flash-outline',
  heart: 'heart-outline',
  blood_sugar: 'pulse-outline',
  weight: 'scale-outline',
  fitness: 'bicycle-outline',
  liver: 'shield-checkmark-outline',
  hormones: 'sync-outline',
  general: 'leaf-outline',
};

const OPTIONS = GOALS.map((value) => ({
  value,
  label: GOAL_NAMES[value],
  icon: GOAL_ICONS[value],
}));

export function GoalsField({ control }: ProfileFieldProps): ReactNode {
  const { field } = useController({ control, name: 'goals' });
  return (
    <ChoiceGroup
      multiple
      label="Your goals"
      options={OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
