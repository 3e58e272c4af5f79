import { useCallback, useEffect, useRef, useState } from 'react';
import { api } from '@/services/api';
import { ApiError, OFFLINE } from '@/services/apiError';
import { useConnection } from '@/services/connection';

interface Outcome<Data> {
  data?: Data;
  error?: unknown;
}

/** For what goes stale too soon to cache. The last reply stays until a later one replaces it. */
export function useFetched<Data>(path: string): Outcome<Data> & { reload: () => Promise<void> } {
  const [outcome, setOutcome] = useState<Outcome<Data>>({});
  const isOffline = useConnection((connection) => connection.isOffline);
  const latestRequest = useRef(0);

  const reload = useCallback(async () => {
    const request = ++latestRequest.current;
    const reply = isOffline ? Promise.reject(new ApiError(OFFLINE)) : api.get<Data>(path);
    const next = await reply.then(
      (data) => ({ data }),
      (error: unknown) => ({ error }),
    );
    if (request === latestRequest.current) setOutcome(({ data }) => ({ data, ...next }));
  }, [path, isOffline]);

  useEffect(() => void reload(), [reload]);
  return { ...outcome, reload };
}
