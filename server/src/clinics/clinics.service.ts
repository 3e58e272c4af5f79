import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@rowan/core/calendar';
import { type Clinic, type ClinicSearch, MOST_CLINICS_LISTED } from '@rowan/core/clinics/clinic';
import { searchClinics } from '@rowan/core/clinics/search';
import { and, count, eq, gt, gte, inArray, sql } from 'drizzle-orm';
import { Database, type Executor, type Transaction } from '../database/database';
import { conflict, notFound } from '../http/api-error';
import { Clock } from '../platform/clock';
import { isBooked } from './booking-rows';
import { clinicBookings, type ClinicRow, clinics } from './clinics.tables';
import { isOnOffer, slotsOnOffer } from './slots';

const SLOTS_IN_A_LIST = 12;

const slotKey = (clinicId: string, start: Date): string => `${clinicId} ${start.getTime()}`;

/** Clinics and their free places. */
@Injectable()
export class ClinicsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  all(): Promise<ClinicRow[]> {
    return this.db
      .select()
      .from(clinics)
      .orderBy(sql`${clinics.address} ->> 'town'`, clinics.name);
  }

  async search({ search, from }: ClinicSearch): Promise<Clinic[]> {
    const open = (await this.all()).filter(({ isOpen }) => isOpen);
    const found = search ? searchClinics(open, search) : open;
    const listed = found.slice(0, MOST_CLINICS_LISTED);
    const full = await this.fullSlots(listed);
    return listed.map((clinic) => this.withFreeSlots(clinic, full, SLOTS_IN_A_LIST, from));
  }

  async withAllFreeSlots(id: string): Promise<Clinic> {
    const clinic = await this.get(id);
    return this.withFreeSlots(clinic, await this.fullSlots([clinic]), Infinity);
  }

  async get(id: string, db: Executor = this.db): Promise<ClinicRow> {
    const [clinic] = await db.select().from(clinics).where(eq(clinics.id, id));
    if (!clinic) throw notFound('clinic');
    return clinic;
  }

  /** Lock after the kit and before the booking. Taking a place and changing the hours both queue here. */
  async lock(tx: Transaction, id: string): Promise<ClinicRow> {
    const [clinic] = await tx.select().from(clinics).where(eq(clinics.id, id)).for('no key update');
    if (!clinic) throw notFound('clinic');
    return clinic;
  }

  /** Refuses unless the slot has a free place, which nobody else can take until `tx` ends. */
  async holdPlace(tx: Transaction, clinicId: string, slotStart: Date): Promise<void> {
    const clinic = await this.lock(tx, clinicId);
    const inSlot = and(
      eq(clinicBookings.clinicId, clinicId),
      eq(clinicBookings.slotStart, slotStart),
    );
    const taken = await tx.$count(clinicBookings, and(inSlot, isBooked));
    if (taken >= clinic.capacity || !isOnOffer(clinic, slotStart, this.clock.now())) {
      throw conflict('slot_unavailable', 'That time is no longer free. Please choose another.');
    }
  }

  private async fullSlots(among: ClinicRow[]): Promise<Set<string>> {
    const ids = among.map(({ id }) => id);
    const rows = await this.db
      .select({ clinicId: clinics.id, start: clinicBookings.slotStart })
      .from(clinicBookings)
      .innerJoin(clinics, eq(clinics.id, clinicBookings.clinicId))
      .where(
        and(
          inArray(clinicBookings.clinicId, ids),
          gt(clinicBookings.slotStart, this.clock.now()),
          isBooked,
        ),
      )
      .groupBy(clinics.id, clinicBookings.slotStart)
      .having(gte(count(), clinics.capacity));
    return new Set(rows.map(({ clinicId, start }) => slotKey(clinicId, start)));
  }

  private withFreeSlots(
    clinic: ClinicRow,
    full: Set<string>,
    mostSlots: number,
    from?: CalendarDate,
  ): Clinic {
    const slots: Clinic['slots'] = [];
    for (const start of slotsOnOffer(clinic, this.clock.now(), from)) {
      if (!full.has(slotKey(clinic.id, start))) slots.push(start.toISOString());
      if (slots.length === mostSlots) break;
    }
    return { id: clinic.id, name: clinic.name, address: clinic.address, slots };
  }
}
