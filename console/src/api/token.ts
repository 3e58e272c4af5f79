import { useSyncExternalStore } from 'react';

const KEY = 'rowan.staffToken';

export const readToken = (): string | null => localStorage.getItem(KEY);

export function writeToken(token: string | null): void {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

function subscribe(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

export const useToken = (): string | null => useSyncExternalStore(subscribe, readToken);
