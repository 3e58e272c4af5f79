import { Client } from 'pg';
import { vi } from 'vitest';

/** The SQL that this process sends to PostgreSQL while `work` runs. */
export async function queriesDuring(work: () => Promise<unknown>): Promise<string[]> {
  const query = vi.spyOn(Client.prototype, 'query');
  try {
    await work();
    const sent = query.mock.calls.map(([first]) => first as string | { text: string });
    return sent.map((each) => (typeof each === 'string' ? each : each.text));
  } finally {
    query.mockRestore();
  }
}
