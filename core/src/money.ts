/** Money is whole pence everywhere but on the wire, where the fields ending in `Gbp` are pounds. */
export type Pence = number;

export const toPounds = (pence: Pence): number => pence / 100;

export const toPence = (pounds: number): Pence => Math.round(pounds * 100);

/** "£83", or "£83.50" when there are pence to show. */
export function formatPounds(pounds: number): string {
  const digits = Number.isInteger(pounds) ? 0 : 2;
  return `£${pounds.toLocaleString('en-GB', { minimumFractionDigits: digits, maximumFractionDigits: digits })}`;
}

export const formatPence = (pence: Pence): string => formatPounds(toPounds(pence));
