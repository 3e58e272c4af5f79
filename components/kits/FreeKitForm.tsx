import type { Address } from '@rowan/core/address';
import { freeKitOffer } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import { listMarkers } from '@rowan/core/markers/format';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AddressFields } from '@/components/address/AddressFields';
import { useAddressForm } from '@/components/address/useAddressForm';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, hasUnsavedTyping } from '@/components/ui/DiscardGuard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSynced } from '@/hooks/useSynced';
import { orderFreeKit } from '@/stores/kits';
import { subscriptionStore } from '@/stores/subscription';
import { showOnForm } from '@/utils/formErrors';

export function FreeKitForm({ kit }: { kit: Kit }): ReactNode {
  // Ordering uses the offer up a moment before this screen is left.
  const [offer] = useState(() => freeKitOffer(kit));
  const form = useAddressForm(useSynced(subscriptionStore)?.address ?? kit.address);
  const { errors } = form.formState;
  if (!offer) return <Redirect href={`/kits/${kit.id}`} />;

  async function order(address: Address): Promise<void> {
    try {
      const freeKit = await orderFreeKit(kit.id, address);
      router.replace(`/kits/${freeKit.id}`);
    } catch (error) {
      showOnForm(form, error);
    }
  }

  const footer = (
    <>
      {errors.root?.message ? <Notice tone="urgent" message={errors.root.message} /> : null}
      <Button label="Send my free kit" onPress={form.handleSubmit(order)} />
    </>
  );
  return (
    <Screen title={`Free ${offer.kind}`} footer={footer}>
      <ListGroup footnote="Your subscription and its dates stay as they are.">
        <ListRow title="Markers" description={listMarkers(offer.markerCodes)} />
        <ListRow title="To pay" value="Nothing" />
      </ListGroup>
      <Section title="Where shall we send it?">
        <AddressFields form={form} />
      </Section>
      <DiscardGuard when={hasUnsavedTyping(form.formState)} />
    </Screen>
  );
}
