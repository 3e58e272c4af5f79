import { toCalendarDate } from '@rowan/core/calendar';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '@/components/ui/DateField';
import { now } from '@/services/clock';
import { ProfileChoice } from './ProfileChoice';
import type { ProfileFieldProps } from './useProfileForm';

const TYPICAL_AGE = 35;
const OLDEST_AGE = 120;

export function BirthFields({ control }: ProfileFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'dob' });
  const today = now();
  return (
    <>
      <DateField
        label="Date of birth"
        // Noon, because the picker and JavaScript can disagree by an hour about past summer times.
        value={field.value ? parseISO(`${field.value}T12:00`) : null}
        onChange={(date) => field.onChange(toCalendarDate(date))}
        error={fieldState.error?.message}
        startAt={subYears(today, TYPICAL_AGE)}
        minimumDate={subYears(today, OLDEST_AGE)}
        maximumDate={today}
        yearFirst
      />
      <ProfileChoice
        control={control}
        name="sexAtBirth"
        label="Sex at birth"
        hint="This sets the lab's ranges, and may differ from your gender. If you take hormones, some ranges may not fit you."
        options={[
          { value: 'female', label: 'Female' },
          { value: 'male', label: 'Male' },
        ]}
      />
    </>
  );
}
