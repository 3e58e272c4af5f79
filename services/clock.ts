import { create } from 'zustand';
import { services } from './services';

const useTicks = create(() => ({ count: 0 }));

/** The phone's only source of the time. */
export function now(): Date {
  return services().clock.now();
}

/** The time, for rendering. The component renders again after each refresh, so it keeps up. */
export function useNow(): Date {
  useTicks();
  return now();
}

export function tickClock(): void {
  useTicks.setState(({ count }) => ({ count: count + 1 }));
}
