import { londonDate } from '@rowan/core/calendar';
import type { Kit } from '@rowan/core/kits/kit';
import { questionsFor, type YesNoQuestion } from '@rowan/core/kits/questions';
import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSynced } from '@/hooks/useSynced';
import { useNow } from '@/services/clock';
import { profileStore } from '@/stores/profile';
import type { Label, LabelInput } from './labelSchema';

const WORDING: Record<YesNoQuestion, { label: string; hint?: string }> = {
  fasted: { label: 'Did you have only water for the 8 hours before?' },
  biotin: {
    label: 'Did you take biotin in the 48 hours before?',
    hint: "It's in many hair, nail and multivitamin products.",
  },
  recentIllness: { label: 'Have you been ill or had a vaccine in the last two weeks?' },
  pregnant: { label: 'Are you pregnant, or might you be?' },
};

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface Props {
  kit: Kit;
  control: Control<LabelInput, unknown, Label>;
}

export function Questions({ kit, control }: Props): ReactNode {
  const profile = useSynced(profileStore);
  const today = londonDate(useNow());
  const questions = profile ? questionsFor(kit.markerCodes, profile, today) : [];
  return (
    <Section title="For the GP">
      <Card gap="lg">
        <Text variant="small" color="muted">
          Your answers can change what your results mean. Skip anything you're not sure of.
        </Text>
        {questions.map((question) => (
          <Controller
            key={question}
            control={control}
            name={`answers.${question}`}
            render={({ field: { value, onChange } }) => (
              <Chips
                {...WORDING[question]}
                options={YES_OR_NO}
                value={value}
                onChange={(answer: boolean) => onChange(answer === value ? null : answer)}
              />
            )}
          />
        ))}
        <FormField
          control={control}
          name="answers.medicines"
          label="Medicines and supplements you take"
          hint="Leave this empty if there are none."
          multiline
        />
      </Card>
    </Section>
  );
}
