import type { QueuedReview } from '@rowan/core/reviews/review';

export const QUEUE = '/staff/reviews';

export const isOpenToMe = ({ claim }: QueuedReview): boolean =>
  !claim || claim.isMine || claim.isStale;

export const pageOf = ({ resultSetId }: QueuedReview): string => `/reviews/${resultSetId}`;
