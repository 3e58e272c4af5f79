import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Clock } from '../../platform/clock';

// Both gateways' tokens last an hour, and Apple refuses a new one sooner than 20 minutes.
const RENEW_AFTER_MINUTES = 40;

/** One bearer token for all requests, also those that ask while it is being made. */
export class RenewingToken {
  private current?: { token: Promise<string>; madeAt: Date };

  constructor(
    private readonly clock: Clock,
    private readonly make: (now: Date) => Promise<string>,
  ) {}

  get(): Promise<string> {
    const now = this.clock.now();
    if (!this.current || differenceInMinutes(now, this.current.madeAt) >= RENEW_AFTER_MINUTES) {
      this.current = { token: this.make(now), madeAt: now };
      this.current.token.catch(() => this.forget());
    }
    return this.current.token;
  }

  forget(): void {
    this.current = undefined;
  }
}
