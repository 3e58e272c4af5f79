export const SYNC_AREAS = [
  'account',
  'profile',
  'subscription',
  'kits',
  'results',
  'plans',
  'content',
  'inbox',
] as const;
export type SyncArea = (typeof SYNC_AREAS)[number];

/** An opaque version for each area. The phone fetches an area again only when its version differs. */
export type SyncVersions = Record<SyncArea, string>;
