import { randomInt, randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { londonDate } from '@rowan/core/calendar';
import { createKitId } from '@rowan/core/kits/kit-id';
import { MARKERS } from '@rowan/core/markers/catalogue';
import { markerCodesSchema } from '@rowan/core/markers/codes';
import { pricePence } from '@rowan/core/markers/price';
import { subscriptions } from '@rowan/server/billing/billing.tables';
import { Database } from '@rowan/server/database/database';
import { Vault } from '@rowan/server/encryption/vault';
import { kits } from '@rowan/server/kits/kits.tables';
import { Clock } from '@rowan/server/platform/clock';
import { ProfileService } from '@rowan/server/profile/profile.service';
import { resultSets } from '@rowan/server/results/results.tables';
import { releasedGuidance } from '@rowan/server/reviews/reviews.tables';
import { addHours } from 'date-fns/addHours';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';
import { SAMPLE_ORDER } from '../harness/orders';
import { type SampleTest, sampleTests } from './sample-tests';

export const sampleHistorySchema = z.object({
  userId: z.uuid(),
  count: z.int().min(1).max(240),
  monthsApart: z.int().min(1).max(12).default(1),
  markerCodes: markerCodesSchema.default(MARKERS.map(({ code }) => code)),
});

export type SampleHistory = z.output<typeof sampleHistorySchema>;

function endedSubscription(vault: Vault, history: SampleHistory, now: Date) {
  const { userId, markerCodes, count, monthsApart } = history;
  const id = randomUUID();
  return {
    id,
    userId,
    status: 'cancelled' as const,
    sealedOrder: vault.seal(subscriptions.sealedOrder, id, { ...SAMPLE_ORDER, markerCodes }),
    pricePence: pricePence(markerCodes, 'home'),
    paymentRef: `sample-${id}`,
    nextDispatch: londonDate(now),
    anchorDay: 1,
    createdAt: subMonths(now, count * monthsApart),
  };
}

function rowsOf(
  vault: Vault,
  subscription: ReturnType<typeof endedSubscription>,
  { sampledAt, report, guidance }: SampleTest,
) {
  const { userId } = subscription;
  const id = randomUUID();
  const kitId = createKitId(randomInt);
  const after = (hours: number): Date => addHours(sampledAt, hours);
  const shared = {
    userId,
    collection: 'home' as const,
    receivedAt: after(24),
    releasedAt: after(50),
  };
  const markerCodes = report.markers.map(({ markerCode }) => markerCode);
  const kit: typeof kits.$inferInsert = {
    ...shared,
    id: kitId,
    subscriptionId: subscription.id,
    status: 'released',
    pricePence: subscription.pricePence,
    sealedMarkerCodes: vault.seal(kits.sealedMarkerCodes, kitId, markerCodes),
    sealedAddress: vault.seal(kits.sealedAddress, kitId, SAMPLE_ORDER.address),
    orderedAt: after(-72),
    dispatchedAt: after(-48),
    deliveredAt: after(-24),
    collectedAt: sampledAt,
    postedAt: after(2),
  };
  const sealedReport = vault.seal(resultSets.sealedReport, id, report);
  const sealedGuidance = vault.seal(releasedGuidance.sealedGuidance, id, guidance);
  return {
    kit,
    set: { ...shared, id, kitId, status: 'ready' as const, sampledAt, sealedReport },
    guidance: { resultSetId: id, userId, sealedGuidance },
  };
}

/** Writes years of released results straight to the tables, and gives their ids, newest first. */
export async function addSampleHistory(
  app: INestApplicationContext,
  history: SampleHistory,
): Promise<string[]> {
  const vault = app.get(Vault);
  const now = app.get(Clock).now();
  const profile = await app.get(ProfileService).get(history.userId);
  const subscription = endedSubscription(vault, history, now);
  const rows = sampleTests(profile, history, now).map((test) => rowsOf(vault, subscription, test));

  await app.get(Database).transaction(async (tx) => {
    await tx.insert(subscriptions).values(subscription);
    await tx.insert(kits).values(rows.map(({ kit }) => kit));
    await tx.insert(resultSets).values(rows.map(({ set }) => set));
    await tx.insert(releasedGuidance).values(rows.map(({ guidance }) => guidance));
  });
  return rows.map(({ set }) => set.id);
}
