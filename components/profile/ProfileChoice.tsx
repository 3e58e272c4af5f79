import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { ChoiceContent } from '@/components/ui/Choice';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { FieldProps } from '@/components/ui/Field';
import type { ProfileAnswers, ProfileFieldProps } from './useProfileForm';

type Question = 'sexAtBirth' | 'smoking' | 'activity';

interface Props<Name extends Question> extends ProfileFieldProps, FieldProps {
  name: Name;
  options: (ChoiceContent & { value: ProfileAnswers[Name] })[];
}

export function ProfileChoice<Name extends Question>({
  control,
  name,
  ...group
}: Props<Name>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup<string>
      {...group}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
