import type { Address } from '@rowan/core/address';

export function formatAddress({ line1, line2, town, postcode }: Address): string {
  return [line1, line2, town, postcode].filter(Boolean).join(', ');
}
