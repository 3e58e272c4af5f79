import type { LabNotes } from '@rowan/core/lab/held-messages';
import { eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import type { Vault } from '../encryption/vault';
import { labMessages } from './lab.tables';
import { present } from './readers/message';

/** For the GP's review. It holds values, so the caller audits the read. */
export async function labNotesOn(db: Executor, vault: Vault, kitId: string): Promise<LabNotes> {
  const { id, status, sealedSummary, sealedGpNote, receivedAt } = labMessages;
  const rows = await db
    .select({ id, status, sealedSummary, sealedGpNote })
    .from(labMessages)
    .where(eq(labMessages.kitId, kitId))
    .orderBy(receivedAt);
  const messages = rows.map((row) => ({
    ...vault.open(sealedSummary, row.id, row.sealedSummary),
    isHeld: row.status === 'held',
    followUp:
      row.sealedGpNote && `GP follow-up: ${vault.open(sealedGpNote, row.id, row.sealedGpNote)}`,
  }));
  const heldCauses = messages.flatMap(({ isHeld, causes }) => (isHeld ? causes : []));
  return {
    notes: present(messages.flatMap(({ notesForGp, followUp }) => [...notesForGp, followUp])),
    heldCauses: present(heldCauses.map(({ message }) => message)),
  };
}
