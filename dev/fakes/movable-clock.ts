import type { Clock } from '@rowan/server/platform/clock';

/** Keeps ticking from wherever it is put. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  moveTo(moment: Date): void {
    this.offsetMs = moment.getTime() - Date.now();
  }
}
