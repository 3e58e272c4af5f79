import { formatAddress } from '@rowan/core/address';
import { quoteFor } from '@rowan/core/billing/order';
import { PAYMENTS_NOT_SET_UP } from '@rowan/core/billing/payment';
import { howOften } from '@rowan/core/billing/wording';
import { formatPounds } from '@rowan/core/money';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { AddressFields } from '@/components/address/AddressFields';
import { type TypedAddress, useAddressForm } from '@/components/address/useAddressForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { services } from '@/services/services';
import { placeOrder, type TestChoices, useCheckout } from '@/stores/checkout';
import { showOnForm } from '@/utils/formErrors';
import { OrderSummary } from './OrderSummary';

interface Props {
  choices: TestChoices;
  startingAddress: TypedAddress;
}

export function CheckoutForm({ choices, startingAddress }: Props): ReactNode {
  const form = useAddressForm(startingAddress);
  const { attempt, quotedGbp, isOrdering } = useCheckout();
  const paidOrder = attempt?.paymentRef ? attempt.order : null;
  const shown = paidOrder ?? choices;
  const priceGbp = quotedGbp ?? quoteFor(shown).priceGbp;
  const failure = form.formState.errors.root?.message;
  const isInterrupted = paidOrder !== null && !form.formState.isSubmitting;

  // What was typed outlives a trip back to the builder.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useCheckout.setState({ address: { ...values } }),
      }),
    [form],
  );

  const pay = form.handleSubmit(async (address) => {
    Keyboard.dismiss();
    await placeOrder({ ...choices, address }, priceGbp).catch((error) => showOnForm(form, error));
  });

  const payment = (
    <>
      {failure ? <Notice tone="urgent" message={failure} /> : null}
      <Button
        label={isInterrupted ? 'Finish my order' : `Pay ${formatPounds(priceGbp)} today`}
        icon={isInterrupted ? undefined : 'wallet-outline'}
        busy={isOrdering}
        onPress={pay}
      />
      <Text variant="caption" color="muted" align="center">
        {`Repeats ${howOften(shown.frequencyMonths)}. Pause or cancel at any time.`}
      </Text>
    </>
  );

  if (!services().billing.canPay) {
    return (
      <Screen title="Checkout">
        <Notice tone="caution" message={PAYMENTS_NOT_SET_UP} />
        <OrderSummary choices={shown} priceGbp={priceGbp} />
      </Screen>
    );
  }
  return (
    <Screen title="Checkout" footer={payment}>
      {isInterrupted && (
        <Notice
          title="You've already paid"
          message="We still need to confirm this order. You won't be charged again."
        />
      )}
      <OrderSummary choices={shown} priceGbp={priceGbp} />
      <Section title="Delivery address">
        {isInterrupted ? (
          <Text>{formatAddress(paidOrder.address)}</Text>
        ) : (
          <AddressFields form={form} />
        )}
      </Section>
    </Screen>
  );
}
