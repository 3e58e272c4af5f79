import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Column } from '@/components/ui/Column';
import { FormField } from '@/components/ui/FormField';
import type { AddressForm, TypedAddress } from './useAddressForm';

export function AddressFields({ form }: { form: AddressForm }): ReactNode {
  const followedBy = (next: keyof TypedAddress): TextInputProps => ({
    autoCapitalize: 'words',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  });

  return (
    <Column>
      <FormField
        control={form.control}
        name="line1"
        label="Address line 1"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        {...followedBy('line2')}
      />
      <FormField
        control={form.control}
        name="line2"
        label="Address line 2 (optional)"
        autoComplete="postal-address-extended"
        textContentType="streetAddressLine2"
        {...followedBy('town')}
      />
      <FormField
        control={form.control}
        name="town"
        label="Town or city"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        {...followedBy('postcode')}
      />
      <FormField
        control={form.control}
        name="postcode"
        label="Postcode"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Column>
  );
}
