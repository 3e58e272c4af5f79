/** Every reply of the dev server gives its time in this header, for the dev phone to follow. */
export const CLOCK_HEADER = 'x-dev-clock';

/** Keeps ticking from wherever it is put. */
export class MovableClock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  moveTo(moment: Date): void {
    this.offsetMs = moment.getTime() - Date.now();
  }
}
