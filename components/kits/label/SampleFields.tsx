import type { Kit } from '@rowan/core/kits/kit';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/services/clock';
import type { Label, LabelInput } from './labelSchema';
import { Scanner } from './Scanner';

interface Props {
  kit: Kit;
  form: UseFormReturn<LabelInput, unknown, Label>;
}

export function SampleFields({ kit, form: { control, setValue } }: Props): ReactNode {
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'collectedAt' });
  const collectedAt = { value: field.value, onChange: field.onChange };
  const fillInKitId = (id: string): void =>
    setValue('kitId', formatKitId(id), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Section title="When did you collect it?">
        <Card gap="md">
          <DateField
            label="Date"
            minimumDate={startOfDay(kit.orderedAt)}
            maximumDate={now}
            {...collectedAt}
          />
          <DateField label="Time" mode="time" error={fieldState.error?.message} {...collectedAt} />
        </Card>
      </Section>
      <Section title="Which kit did you use?">
        <Card gap="md">
          <Scanner onScan={fillInKitId} />
          <FormField
            control={control}
            name="kitId"
            label="Kit ID"
            hint="The nine letters and numbers on the label."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
      </Section>
    </>
  );
}
