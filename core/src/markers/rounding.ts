import Big from 'big.js';

/** In decimal, so that 1.005 becomes 1.01, which binary floating point gets wrong. */
export function roundHalfUp(value: Big.BigSource, decimals: number): number {
  // Adding zero turns a negative zero into a plain one.
  return new Big(value).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

/** The smallest difference that shows at this many decimals. */
export function reportingStep(decimals: number): Big {
  return new Big(10).pow(-decimals);
}
