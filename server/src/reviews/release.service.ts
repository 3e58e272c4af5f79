import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { Report } from '@rowan/core/results/result-set';
import type { ReleaseInput } from '@rowan/core/reviews/decisions';
import { withFlags } from '@rowan/core/reviews/open-flags';
import type { Released } from '@rowan/core/reviews/review';
import { eq } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { ACTIONS } from '../clinical/advice/actions';
import type { Guidance } from '../clinical/advice/advise';
import { Database, onlyRow, type Transaction } from '../database/database';
import { Vault } from '../encryption/vault';
import { conflict } from '../http/api-error';
import { KitsService } from '../kits/kits.service';
import { NotificationsService } from '../notifications/notifications.service';
import { PlanSafetyService } from '../plans/plan-safety.service';
import { Clock } from '../platform/clock';
import { resultSets } from '../results/results.tables';
import { staff } from '../staff/staff.tables';
import { type CaseFile, CaseFilesService } from './case-files.service';
import { checkClaim, reviewChanged } from './claims';
import { releaseNews } from './messages';
import { digestOf, needsContact, propose } from './proposal';
import { correctionsAfter, finalMarkers, isAllRejected, withEdits } from './report';
import { OUT_OF_QUEUE, releasedGuidance, releases, reviews } from './reviews.tables';

type Approved = Guidance & Pick<Report, 'markers' | 'gpComment'>;

/** Gives what the GP saw, with their decisions and edits, or refuses. */
function approve(file: CaseFile, gp: Caller, input: ReleaseInput): Approved {
  const shown = checkClaim(file, gp, input.revision);
  const proposal = propose(file.evidence, input.flags);
  if (digestOf(proposal) !== shown.digest) throw reviewChanged();
  if (!isDeepStrictEqual(file.lab, shown.lab)) {
    throw conflict('lab_notes_changed', 'The lab has said more about this kit. Read it first.');
  }
  if (needsContact(proposal, file.calls)) {
    throw conflict(
      'contact_needed',
      'Speak to the customer, and record the call, before releasing.',
    );
  }
  return {
    ...withEdits(proposal.guidance, input),
    markers: finalMarkers(withFlags(proposal.markers, input.flags)),
    gpComment: input.gpComment,
  };
}

/** The one place where a value passes from a draft to what a customer can read. */
@Injectable()
export class ReleaseService {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly clock: Clock,
    private readonly files: CaseFilesService,
    private readonly kits: KitsService,
    private readonly audit: AuditService,
    private readonly notifications: NotificationsService,
    private readonly planSafety: PlanSafetyService,
  ) {}

  release(gp: Caller, resultSetId: string, input: ReleaseInput): Promise<Released> {
    return this.db.transaction(async (tx) => {
      const file = await this.files.open(tx, resultSetId);
      const approved = approve(file, gp, input);

      const now = this.clock.now();
      const { userId } = file.kit;
      const report = await this.signedReport(tx, file, approved, gp, now);
      await this.publish(tx, file, report, gp, now);
      await this.keepPlanGuidance(tx, file, approved);
      await this.leaveQueue(tx, file, input);
      await this.kits.advance(tx, file.kit, 'gp', 'released', now);
      await this.planSafety.recheck(tx, userId, approved.referral);
      const news = releaseNews(file.released, report, resultSetId);
      if (news) await this.notifications.notify(tx, userId, news);
      await this.audit.record(tx, gp, 'result_released', { userId });
      return { resultSetId, revision: input.revision, releasedAt: now.toISOString() };
    });
  }

  private async signedReport(
    tx: Transaction,
    { released }: CaseFile,
    { markers, advice, insights, referral, gpComment, rulesVersion }: Approved,
    gp: Caller,
    now: Date,
  ): Promise<Report> {
    const { gpName } = await tx
      .select({ gpName: staff.name })
      .from(staff)
      .where(eq(staff.id, gp.id))
      .then(onlyRow);
    const corrections = correctionsAfter(released, markers, now);
    return { markers, advice, insights, corrections, referral, gpComment, gpName, rulesVersion };
  }

  private async publish(
    tx: Transaction,
    { set, review, evidence }: CaseFile,
    report: Report,
    gp: Caller,
    now: Date,
  ): Promise<void> {
    await tx
      .update(resultSets)
      .set({
        status: isAllRejected(report.markers) ? 'retest' : 'ready',
        sampledAt: evidence.sampledAt,
        // The 48 hours end at the first release. A correction carries its own time.
        releasedAt: set.releasedAt ?? now,
        sealedReport: this.vault.seal(resultSets.sealedReport, set.id, report),
      })
      .where(eq(resultSets.id, set.id));

    const id = randomUUID();
    await tx.insert(releases).values({
      id,
      userId: set.userId,
      resultSetId: set.id,
      revision: review.revision,
      staffId: gp.id,
      at: now,
      sealedReport: this.vault.seal(releases.sealedReport, id, report),
    });
  }

  private async leaveQueue(
    tx: Transaction,
    { set, evidence }: CaseFile,
    { removed }: ReleaseInput,
  ): Promise<void> {
    const codes = [...evidence.removedActions, ...removed.filter((id) => id in ACTIONS)];
    const sealedRemovedActions = this.vault.seal(reviews.sealedRemovedActions, set.id, codes);
    await tx
      .update(reviews)
      .set({ ...OUT_OF_QUEUE, sealedRemovedActions })
      .where(eq(reviews.resultSetId, set.id));
  }

  private async keepPlanGuidance(
    tx: Transaction,
    { set }: CaseFile,
    { actions, blockedActions, actionCaution }: Approved,
  ): Promise<void> {
    const guidance = { actions, blockedActions, actionCaution };
    const sealedGuidance = this.vault.seal(releasedGuidance.sealedGuidance, set.id, guidance);
    await tx
      .insert(releasedGuidance)
      .values({ resultSetId: set.id, userId: set.userId, sealedGuidance })
      .onConflictDoUpdate({ target: releasedGuidance.resultSetId, set: { sealedGuidance } });
  }
}
