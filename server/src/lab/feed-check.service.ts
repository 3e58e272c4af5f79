import { Injectable } from '@nestjs/common';
import type { CheckedMessage, CheckedObservation } from '@rowan/core/lab/intake';
import { getMarker } from '@rowan/core/markers/catalogue';
import { eq } from 'drizzle-orm';
import { Database, onlyRow } from '../database/database';
import { kits } from '../kits/kits.tables';
import { LabRecordsService } from './lab-records.service';
import type { LabMessage } from './readers/message';
import { worstOf } from './receipts';
import type { Finding } from './rules/interpret';
import { judge, type KitState, type Verdict } from './rules/judge';

function toChecked({ observation, markerCode, use, outcome, cause }: Finding): CheckedObservation {
  const { code, system, name, value, comparator, unit, status } = observation;
  const result = markerCode && outcome ? { ...outcome, unit: getMarker(markerCode).unit } : null;
  return { code, system, name, value, comparator, unit, status, markerCode, use, result, cause };
}

/** Lets a lab try its feed: the same reading and the same rules as intake, with nothing stored. */
@Injectable()
export class FeedCheckService {
  constructor(
    private readonly db: Database,
    private readonly records: LabRecordsService,
  ) {}

  async check(labId: string, messages: LabMessage[]): Promise<CheckedMessage> {
    const verdicts = await this.judgeInTurn(labId, messages);
    const findings = new Map(
      verdicts.flatMap((verdict) => verdict.findings).map((each) => [each.observation, each]),
    );
    const orders = messages.flatMap((message) => message.orders);
    return {
      format: onlyRow(messages).format,
      orderId: orders.find(({ ids }) => ids.length > 0)?.ids[0] ?? null,
      ...worstOf(verdicts),
      observations: orders
        .flatMap(({ observations }) => observations)
        .flatMap((observation) => findings.get(observation) ?? [])
        .map(toChecked),
    };
  }

  /** A later message in a batch meets the kit as the earlier ones would have left it. */
  private async judgeInTurn(labId: string, messages: LabMessage[]): Promise<Verdict[]> {
    const lab = await this.records.lab(this.db, labId);
    const states = new Map<string | null, KitState>();
    const verdicts: Verdict[] = [];
    for (const part of (await this.records.byKit(messages)).flat()) {
      const state = states.get(part.kitId) ?? (await this.stateOf(part.kitId));
      const verdict = judge(part, lab, state);
      if (state) states.set(part.kitId, { ...state, answers: verdict.answers });
      verdicts.push(verdict);
    }
    return verdicts;
  }

  private async stateOf(kitId: string | null): Promise<KitState | null> {
    const [kit] = kitId ? await this.db.select().from(kits).where(eq(kits.id, kitId)) : [];
    return kit ? this.records.stateOf(this.db, kit) : null;
  }
}
