import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function ConsentField({ control }: ProfileFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'consent' });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="flask-outline"
          title="What it's for"
          description="We use your answers and results to run your tests and give you advice."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Who sees it"
          description="Only the lab, GPs and staff who handle your tests. It's encrypted, and never sold."
        />
        <ListRow
          icon="hand-left-outline"
          title="You can change your mind"
          description="Download your data, or withdraw consent by deleting your account."
        />
      </ListGroup>
      <Field error={fieldState.error?.message}>
        <Choice
          kind="checkbox"
          label="I agree to Rowan using my health data in this way"
          checked={Boolean(field.value)}
          onPress={() => field.onChange(!field.value)}
        />
      </Field>
    </>
  );
}
