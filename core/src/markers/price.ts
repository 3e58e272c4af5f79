import type { Pence } from '../money';
import { getMarker } from './catalogue';
import { measuredCodes } from './selection';

export const CLINIC_FEE_PENCE: Pence = 3500;

/** What one cycle costs. A calculated marker is free, but its inputs are paid for, once each. */
export function pricePence(markerCodes: readonly string[], collection: 'home' | 'clinic'): Pence {
  const fee = collection === 'clinic' ? CLINIC_FEE_PENCE : 0;
  return measuredCodes(markerCodes).reduce((sum, code) => sum + getMarker(code).pricePence, fee);
}
