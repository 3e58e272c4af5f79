import { Injectable } from '@nestjs/common';
import { and, desc, eq, exists, gt, gte, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { Database } from '../../database/database';
import {
  labMessages,
  partners,
  releasedGuidance,
  releases,
  resultSets,
  reviewContacts,
} from '../../database/schema';
import { Vault } from '../../encryption/vault';
import { PlanRecordsService } from '../../plans/plan-records.service';
import { ProfileService } from '../../profile/profile.service';
import { ResultsService } from '../../results/results.service';

const later = alias(releases, 'later');

/** Nothing here opens a draft. A note or message waits for the release that follows it. */
@Injectable()
export class HealthRecords {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly profiles: ProfileService,
    private readonly results: ResultsService,
    private readonly plans: PlanRecordsService,
  ) {}

  async of(userId: string): Promise<object> {
    return {
      profile: await this.profiles.find(userId),
      results: await this.results.list(userId),
      replacedReports: await this.replacedReports(userId),
      suggestedActions: await this.suggestedActions(userId),
      gpCalls: await this.gpCalls(userId),
      labMessages: await this.labMessages(userId),
      plans: await this.plans.list(userId),
    };
  }

  private hasRelease(resultSetId: PgColumn, when: SQL): SQL {
    const isMatch = and(eq(later.resultSetId, resultSetId), when);
    return exists(this.db.select({ id: later.id }).from(later).where(isMatch));
  }

  private async replacedReports(userId: string): Promise<object[]> {
    const isReplaced = this.hasRelease(releases.resultSetId, gt(later.revision, releases.revision));
    const rows = await this.db
      .select()
      .from(releases)
      .where(and(eq(releases.userId, userId), isReplaced))
      .orderBy(desc(releases.at));
    return rows.map(({ id, resultSetId, at, sealedReport }) => ({
      resultSetId,
      releasedAt: at,
      ...this.vault.open(releases.sealedReport, id, sealedReport),
    }));
  }

  private async suggestedActions(userId: string): Promise<object[]> {
    const rows = await this.db
      .select()
      .from(releasedGuidance)
      .where(eq(releasedGuidance.userId, userId));
    return rows.map(({ resultSetId, sealedGuidance }) => ({
      resultSetId,
      ...this.vault.open(releasedGuidance.sealedGuidance, resultSetId, sealedGuidance),
    }));
  }

  private async gpCalls(userId: string): Promise<object[]> {
    const calls = reviewContacts;
    const isReleased = this.hasRelease(calls.resultSetId, gte(later.at, calls.at));
    const rows = await this.db
      .select()
      .from(calls)
      .where(and(eq(calls.userId, userId), isReleased))
      .orderBy(desc(calls.at));
    return rows.map(({ id, resultSetId, at, sealedCall }) => {
      const { reached, note } = this.vault.open(calls.sealedCall, id, sealedCall);
      return { resultSetId, at, reached, note };
    });
  }

  /** Who sent each and when. What one says is a draft, and may even be someone else's. */
  private labMessages(userId: string): Promise<object[]> {
    const { kitId, receivedAt } = labMessages;
    const isReleased = this.hasRelease(resultSets.id, gte(later.at, receivedAt));
    return this.db
      .select({ kitId, lab: partners.name, receivedAt })
      .from(labMessages)
      .innerJoin(partners, eq(partners.id, labMessages.labId))
      .innerJoin(resultSets, eq(resultSets.kitId, kitId))
      .where(and(eq(labMessages.userId, userId), isReleased))
      .orderBy(desc(receivedAt));
  }
}
