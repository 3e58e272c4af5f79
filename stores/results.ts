import type { ResultSet } from '@rowan/core/results/result-set';
import { api } from '@/services/api';
import { nullIfNotFound } from '@/services/apiError';
import { createSyncedStore } from './createSyncedStore';

/** Every set in full, newest first, so that one sync makes each result and trend readable offline. */
export const resultsStore = createSyncedStore<ResultSet[]>({
  area: 'results',
  load: () => api.get('/results'),
  isLarge: true,
});

interface CurrentResults {
  newest: ResultSet | null;
  /** Earlier results that still need a doctor. */
  outstanding: ResultSet[];
}

/**
 * Cached apart from the history, so that Home never waits on years of it. The two parts load as
 * one, so that an all-clear never shows without the earlier result that still stands.
 */
export const currentResultsStore = createSyncedStore<CurrentResults>({
  area: 'results',
  name: 'current-results',
  async load() {
    const [newest, outstanding] = await Promise.all([
      api.get<ResultSet>('/results/latest').catch(nullIfNotFound),
      api.get<ResultSet[]>('/results/outstanding'),
    ]);
    return { newest, outstanding };
  },
});
