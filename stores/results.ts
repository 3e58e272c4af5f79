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

/** The newest ready result. It is cached apart, so that Home never waits on years of history. */
export const latestResultStore = createSyncedStore<ResultSet | null>({
  area: 'results',
  name: 'latest-result',
  load: () => api.get<ResultSet>('/results/latest').catch(nullIfNotFound),
});

/** Earlier results that still need a doctor, cached apart for the same reason. */
export const outstandingResultsStore = createSyncedStore<ResultSet[]>({
  area: 'results',
  name: 'outstanding-results',
  load: () => api.get('/results/outstanding'),
});
