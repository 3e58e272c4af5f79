import type { Instant } from '@rowan/core/calendar';
import type { PartnerRole, StaffRole } from '@rowan/core/roles';
import type { SignedIn } from '@rowan/core/sign-in';
import { milliseconds } from 'date-fns/milliseconds';
import type { Mail } from '../fakes/mailbox';
import { Client } from './client';

/**
 * A dev server as seen from outside, by someone who is not signed in. Like the steps beside it,
 * it uses HTTP alone, so the server's tests, the phone's tests and the samples all share it.
 */
export class World extends Client {
  async as(role: StaffRole | PartnerRole): Promise<Client> {
    const { token } = await this.post<SignedIn>('/dev/token', { role });
    return new Client(this.url, token);
  }

  /** Newest first. */
  mailTo(email: string): Promise<Mail[]> {
    return this.get(`/dev/mail?to=${encodeURIComponent(email)}`);
  }

  async now(): Promise<Date> {
    const { now } = await this.get<{ now: Instant }>('/dev/clock');
    return new Date(now);
  }

  /** Also runs the jobs that have fallen due. */
  async setClock(now: Date | Instant): Promise<void> {
    await this.post('/dev/clock', { now });
  }

  async advanceClock(by: { days?: number; hours?: number; minutes?: number }): Promise<void> {
    const now = await this.now();
    await this.setClock(new Date(now.getTime() + milliseconds(by)));
  }

  async runJobs(): Promise<void> {
    await this.post('/dev/jobs');
  }
}
