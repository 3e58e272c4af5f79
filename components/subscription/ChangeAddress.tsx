import type { Subscription } from '@rowan/core/billing/subscription';
import type { ReactNode } from 'react';
import { AddressFields } from '@/components/address/AddressFields';
import { useAddressForm } from '@/components/address/useAddressForm';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, hasUnsavedTyping } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { actOnSubscription } from '@/stores/subscription';
import { showOnForm } from '@/utils/formErrors';

export function ChangeAddress({ subscription }: { subscription: Subscription }): ReactNode {
  const form = useAddressForm(subscription.address);
  const { errors } = form.formState;

  const save = form.handleSubmit((address) =>
    actOnSubscription(subscription.id, { action: 'change', address }).then(
      () => {
        toast('Your new address is saved.');
        goBack();
      },
      (error) => showOnForm(form, error),
    ),
  );

  const footer = (
    <>
      {errors.root?.message ? <Notice tone="urgent" message={errors.root.message} /> : null}
      <Button label="Save address" onPress={save} />
    </>
  );
  return (
    <Screen title="Delivery address" footer={footer}>
      <Text color="muted">
        We'll use this from your next kit, with no change to its date or price. A kit you've already
        paid for still goes to the old address.
      </Text>
      <AddressFields form={form} />
      <DiscardGuard when={hasUnsavedTyping(form.formState)} />
    </Screen>
  );
}
