import type { ReactNode } from 'react';
import { ProfileChoice } from './ProfileChoice';
import type { ProfileFieldProps } from './useProfileForm';

export function ActivityField({ control }: ProfileFieldProps): ReactNode {
  return (
    <ProfileChoice
      control={control}
      name="activity"
      label="How active are you?"
      hint="Count anything that makes you breathe faster, such as a brisk walk."
      options={[
        { value: 'low', label: 'Not very active', description: 'Under 2½ hours a week' },
        { value: 'medium', label: 'Active', description: '2½ to 5 hours a week' },
        { value: 'high', label: 'Very active', description: 'More than 5 hours a week' },
      ]}
    />
  );
}
