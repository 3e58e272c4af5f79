import { useRef, useState } from 'react';

/** Runs `action` one call at a time, and says whether a promise that it returned is pending. */
export function useBusy(action?: () => unknown): [busy: boolean, run: () => Promise<void>] {
  const [busy, setBusy] = useState(false);
  // Two taps can land before React renders the first one's state.
  const running = useRef(false);

  async function run(): Promise<void> {
    if (running.current) return;
    const outcome = action?.();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    try {
      await outcome;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [busy, run];
}
