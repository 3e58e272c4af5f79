import { Injectable } from '@nestjs/common';
import { type Instant, londonDate } from '@rowan/core/calendar';
import type { FailedMarker, Kit } from '@rowan/core/kits/kit';
import { hasReached } from '@rowan/core/kits/status';
import { toPounds } from '@rowan/core/money';
import { REJECT_REASONS } from '@rowan/core/results/marker-result';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isNotCancelled, toClinicBooking } from '../clinics/booking-rows';
import {
  type BookingRow,
  clinicBookings,
  type ClinicRow,
  clinics,
} from '../clinics/clinics.tables';
import { Database, type Executor } from '../database/database';
import { Vault } from '../encryption/vault';
import { notFound } from '../http/api-error';
import { resultSets } from '../results/results.tables';
import { bankHolidaysFrom } from './bank-holidays';
import { KitsService } from './kits.service';
import { type KitRow, kits } from './kits.tables';

type ResultSetRow = typeof resultSets.$inferSelect;

interface JoinedRow {
  kit: KitRow;
  resultSet: ResultSetRow | null;
  replacedByKitId: string | null;
  booking: BookingRow | null;
  clinic: ClinicRow | null;
}

const replacements = alias(kits, 'replacements');

const instantOf = (moment: Date | null): Instant | null => moment?.toISOString() ?? null;

/** Kits as their customer sees them. */
@Injectable()
export class KitReader {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly kits: KitsService,
  ) {}

  list(userId: string): Promise<Kit[]> {
    return this.read(this.db, eq(kits.userId, userId));
  }

  async get(userId: string, id: string, db: Executor = this.db): Promise<Kit> {
    const [kit] = await this.read(db, and(eq(kits.userId, userId), eq(kits.id, id)));
    if (!kit) throw notFound('kit');
    return kit;
  }

  private async read(db: Executor, where: SQL | undefined): Promise<Kit[]> {
    const rows = await db
      .select({
        kit: kits,
        resultSet: resultSets,
        replacedByKitId: replacements.id,
        booking: clinicBookings,
        clinic: clinics,
      })
      .from(kits)
      .leftJoin(resultSets, eq(resultSets.kitId, kits.id))
      .leftJoin(replacements, eq(replacements.replacesKitId, kits.id))
      .leftJoin(clinicBookings, and(eq(clinicBookings.kitId, kits.id), isNotCancelled))
      .leftJoin(clinics, eq(clinics.id, clinicBookings.clinicId))
      .where(where)
      .orderBy(desc(kits.orderedAt), desc(kits.freeKitNumber));
    return rows.map((row) => this.toKit(row));
  }

  private toKit({ kit, resultSet, replacedByKitId, booking, clinic }: JoinedRow): Kit {
    const address = this.kits.addressOf(kit);
    const isYetToPost = kit.collection === 'home' && !hasReached(kit.status, 'posted');
    return {
      id: kit.id,
      subscriptionId: kit.subscriptionId,
      status: kit.status,
      collection: kit.collection,
      markerCodes: this.kits.markerCodesOf(kit),
      priceGbp: toPounds(kit.pricePence),
      address,
      answers: kit.sealedAnswers && this.kits.answersOf(kit),
      orderedAt: kit.orderedAt.toISOString(),
      dispatchedAt: instantOf(kit.dispatchedAt),
      deliveredAt: instantOf(kit.deliveredAt),
      collectedAt: instantOf(kit.collectedAt),
      postedAt: instantOf(kit.postedAt),
      receivedAt: instantOf(kit.receivedAt),
      validatingAt: instantOf(kit.validatingAt),
      rejectedAt: instantOf(kit.rejectedAt),
      awaitingGpAt: instantOf(kit.awaitingGpAt),
      releasedAt: instantOf(kit.releasedAt),
      lostAt: instantOf(kit.lostAt),
      failedMarkers: this.failedMarkersOf(resultSet),
      resultSetId: resultSet?.id ?? null,
      freeKitNumber: kit.freeKitNumber,
      replacedByKitId,
      clinicBookingId: booking?.id ?? null,
      booking: booking && clinic && toClinicBooking(booking, clinic),
      bankHolidays: isYetToPost
        ? bankHolidaysFrom(londonDate(kit.orderedAt), address.postcode)
        : [],
    };
  }

  private failedMarkersOf(resultSet: ResultSetRow | null): FailedMarker[] {
    if (!resultSet?.sealedReport || resultSet.status === 'awaiting_gp') return [];
    const report = this.vault.open(resultSets.sealedReport, resultSet.id, resultSet.sealedReport);
    return report.markers.flatMap(({ markerCode, rejectReason }) => {
      const reason = REJECT_REASONS.find((byLab) => byLab === rejectReason);
      return reason ? { markerCode, reason } : [];
    });
  }
}
