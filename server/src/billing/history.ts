import type { Payment } from '@rowan/core/billing/payment';
import { toPounds } from '@rowan/core/money';
import type { PaymentRow } from './payments.tables';

/** A charge is listed once the gateway has said what became of it. */
function linesOf(row: PaymentRow): Payment[] {
  if (row.status === 'pending') return [];

  const charge: Payment = {
    id: row.id,
    kind: 'charge',
    status: 'succeeded',
    amountGbp: toPounds(row.amountPence),
    at: row.attemptedAt.toISOString(),
    kitId: row.kitId,
    reason: null,
  };
  if (row.status === 'declined') return [{ ...charge, status: 'declined', reason: row.reason }];
  if (!row.refundRequestedAt) return [charge];

  const refund: Payment = {
    ...charge,
    id: `${row.id}-refund`,
    kind: 'refund',
    status: row.status === 'refunded' ? 'succeeded' : 'pending',
    at: row.refundRequestedAt.toISOString(),
    reason: row.reason,
  };
  return [refund, charge];
}

export function historyOf(rows: PaymentRow[]): Payment[] {
  return rows.flatMap(linesOf).sort((one, other) => other.at.localeCompare(one.at));
}
