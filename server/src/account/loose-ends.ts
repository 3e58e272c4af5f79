import { and, eq, inArray } from 'drizzle-orm';
import { type PaymentRow, payments } from '../billing/payments.tables';
import { urgencyOf } from '../clinical/advice/time-frames';
import type { Transaction } from '../database/database';
import { kits } from '../kits/kits.tables';
import { labMessages } from '../lab/lab.tables';
import { reviews } from '../reviews/reviews.tables';

/** What Rowan still owes a customer who is leaving. */
export interface LooseEnds {
  /** A same-day value still waits for a GP. */
  isCallOwed: boolean;
  /** Refunds not yet paid, and charges that the gateway has not answered. */
  unsettled: PaymentRow[];
}

/** Locks the customer's kits first, so that no lab result can arrive unseen. */
export async function lockLooseEnds(tx: Transaction, userId: string): Promise<LooseEnds> {
  await tx
    .select({ id: kits.id })
    .from(kits)
    .where(eq(kits.userId, userId))
    .orderBy(kits.id)
    .for('update');

  const inQueue = await tx.$count(
    reviews,
    and(eq(reviews.userId, userId), eq(reviews.urgency, urgencyOf('same_day'))),
  );
  const outsideQueue = await tx.$count(
    labMessages,
    and(eq(labMessages.userId, userId), eq(labMessages.needsGp, true)),
  );
  const unsettled = await tx
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), inArray(payments.status, ['pending', 'refund_due'])));
  return { isCallOwed: inQueue + outsideQueue > 0, unsettled };
}
