import type { Profile } from '@rowan/core/profile/profile';
import type { ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { ActivityField } from '@/components/profile/ActivityField';
import { AlcoholField } from '@/components/profile/AlcoholField';
import { BirthFields } from '@/components/profile/BirthFields';
import { BodyFields } from '@/components/profile/BodyFields';
import { ContactFields } from '@/components/profile/ContactFields';
import { GoalsField } from '@/components/profile/GoalsField';
import { SmokingField } from '@/components/profile/SmokingField';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { DiscardGuard, hasUnsavedTyping } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { saveProfile } from '@/stores/profile';
import { showOnForm } from '@/utils/formErrors';

// The form is long, so the field at fault may be out of sight.
const CHECK_ANSWERS = 'Check the answers marked in red.';

export function EditProfile({ profile }: { profile: Profile }): ReactNode {
  const form = useProfileForm(profile);
  const { control } = form;
  const { errors, isSubmitted } = form.formState;

  const save = form.handleSubmit((input) =>
    saveProfile(input).then(
      () => {
        toast('Your profile is saved.');
        goBack();
      },
      (error) => showOnForm(form, error),
    ),
  );

  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Notice tone="urgent" message={errors.root?.message ?? CHECK_ANSWERS} />
      )}
      <Button label="Save profile" onPress={save} />
    </>
  );

  return (
    <Screen title="Your profile" exit="close" footer={footer}>
      <Text color="muted">
        Changes shape your next results and advice. Results you already have stay as they are.
      </Text>
      <Column gap="lg">
        <ContactFields control={control} />
        <BirthFields control={control} />
        <BodyFields control={control} />
        <ActivityField control={control} />
        <SmokingField control={control} />
        <AlcoholField control={control} />
        <GoalsField control={control} />
      </Column>
      <DiscardGuard when={hasUnsavedTyping(form.formState)} />
    </Screen>
  );
}
