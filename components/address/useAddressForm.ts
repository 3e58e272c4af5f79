import { zodResolver } from '@hookform/resolvers/zod';
import { type Address, addressSchema } from '@rowan/core/address';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type TypedAddress = z.input<typeof addressSchema>;

export type AddressForm = UseFormReturn<TypedAddress, unknown, Address>;

export function useAddressForm(defaultValues: TypedAddress): AddressForm {
  return useForm({ resolver: zodResolver(addressSchema), defaultValues, mode: 'onTouched' });
}
