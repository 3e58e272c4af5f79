import type { ReactNode } from 'react';
import { FormField } from '@/components/ui/FormField';
import type { ProfileFieldProps } from './useProfileForm';

export function ContactFields({ control }: ProfileFieldProps): ReactNode {
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Full name"
        hint="This goes on your parcel and your results."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        hint="A GP will ring only if a result needs attention the same day."
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
