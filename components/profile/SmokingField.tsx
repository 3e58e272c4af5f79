import type { ReactNode } from 'react';
import { ProfileChoice } from './ProfileChoice';
import type { ProfileFieldProps } from './useProfileForm';

export function SmokingField({ control }: ProfileFieldProps): ReactNode {
  return (
    <ProfileChoice
      control={control}
      name="smoking"
      label="Do you smoke?"
      options={[
        { value: 'never', label: "I've never smoked" },
        { value: 'former', label: 'I used to smoke' },
        { value: 'current', label: 'I smoke' },
      ]}
    />
  );
}
