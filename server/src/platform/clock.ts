/** The only source of the current time, so that rules about time can be played forward. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
