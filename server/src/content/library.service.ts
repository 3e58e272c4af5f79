import { Injectable } from '@nestjs/common';
import type { ActionChoice, Draft, DraftChange, LibraryEntry } from '@rowan/core/content/draft';
import { desc, eq } from 'drizzle-orm';
import type { Caller } from '../access/allow';
import { AuditService } from '../audit/audit.service';
import { ACTION_CODES, ACTIONS } from '../clinical/advice/actions';
import { Database, onlyRow, type Transaction } from '../database/database';
import { conflict, invalidField, notFound } from '../http/api-error';
import { MediaService } from '../media/media.service';
import { Clock } from '../platform/clock';
import { contentItems, type ContentRow } from './content.tables';
import { toPublication } from './publication';

function toEntry({ id, revision, status, draft, updatedAt }: ContentRow): LibraryEntry {
  return { id, revision, status, draft, updatedAt: updatedAt.toISOString() };
}

/** The editors' side of content. */
@Injectable()
export class LibraryService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly media: MediaService,
    private readonly audit: AuditService,
  ) {}

  actionChoices(): ActionChoice[] {
    return ACTION_CODES.map((code) => ({ code, text: ACTIONS[code].text }));
  }

  async list(): Promise<LibraryEntry[]> {
    const { updatedAt, id } = contentItems;
    const rows = await this.db.select().from(contentItems).orderBy(desc(updatedAt), id);
    return rows.map(toEntry);
  }

  async get(id: string): Promise<LibraryEntry> {
    const [row] = await this.db.select().from(contentItems).where(eq(contentItems.id, id));
    if (!row) throw notFound('item');
    return toEntry(row);
  }

  async create(draft: Draft): Promise<LibraryEntry> {
    await this.checkReferences(draft);
    const rows = await this.db
      .insert(contentItems)
      .values({ status: 'draft', draft, updatedAt: this.clock.now() })
      .returning();
    return toEntry(onlyRow(rows));
  }

  async save(id: string, { revision, ...draft }: DraftChange): Promise<LibraryEntry> {
    await this.checkReferences(draft);
    return this.change(id, revision, async (_tx, row) => ({
      draft,
      status: row.publication ? 'changed' : row.status,
    }));
  }

  publish(editor: Caller, id: string, revision: number): Promise<LibraryEntry> {
    return this.change(id, revision, async (tx, { draft, publishedAt }) => {
      const audio = draft.audioUrl ? await this.media.find(draft.audioUrl, tx) : undefined;
      const publication = toPublication(draft, audio?.seconds ?? 0);
      await this.audit.record(tx, editor, 'content_published', { subject: draft.title });
      return { status: 'published', publication, publishedAt: publishedAt ?? this.clock.now() };
    });
  }

  withdraw(editor: Caller, id: string, revision: number): Promise<LibraryEntry> {
    return this.change(id, revision, async (tx, { publication }) => {
      if (!publication) throw conflict('not_published', "This item isn't published.");
      await this.audit.record(tx, editor, 'content_withdrawn', { subject: publication.page.title });
      return { status: 'withdrawn', publication: null };
    });
  }

  /** Makes the next revision, unless someone else has since the editor loaded this one. */
  private change(
    id: string,
    revision: number,
    decide: (tx: Transaction, row: ContentRow) => Promise<Partial<ContentRow>>,
  ): Promise<LibraryEntry> {
    const thisItem = eq(contentItems.id, id);
    return this.db.transaction(async (tx) => {
      const [row] = await tx.select().from(contentItems).where(thisItem).for('update');
      if (!row) throw notFound('item');
      if (row.revision !== revision) {
        throw conflict('stale_revision', 'Someone else has changed this item since you opened it.');
      }
      const changes = await decide(tx, row);
      const rows = await tx
        .update(contentItems)
        .set({ ...changes, revision: revision + 1, updatedAt: this.clock.now() })
        .where(thisItem)
        .returning();
      return toEntry(onlyRow(rows));
    });
  }

  private async checkReferences(draft: Draft): Promise<void> {
    if (!draft.actions.every((code) => Object.hasOwn(ACTIONS, code))) {
      throw invalidField('actions', 'Choose advice from the list.');
    }
    for (const kind of ['image', 'audio'] as const) {
      const field = `${kind}Url` as const;
      const url = draft[field];
      if (url && (await this.media.find(url))?.kind !== kind) {
        throw invalidField(field, 'Upload the file again.');
      }
    }
  }
}
