import type { FlagDecisions } from '@rowan/core/reviews/decisions';
import type { Review } from '@rowan/core/reviews/review';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api, type ApiError } from '../api/client';
import { QUEUE } from './queue';

export interface Claim {
  path: string;
  error: ApiError | null;
  isRenewing: boolean;
  flags: FlagDecisions;
  decideFlag(markerCode: string, flag: FlagDecisions[string]): void;
  renew(): void;
  /** Fetches the review again if the refusal says that it is out of date. */
  renewAfter(refusal: ApiError): void;
}

/** Claims a result on opening, and again with each decided flag, as the advice follows the flags. */
export function useClaim(resultSetId: string): [Review | undefined, Claim] {
  const path = `${QUEUE}/${encodeURIComponent(resultSetId)}`;
  const [review, setReview] = useState<Review>();
  const [flags, setFlags] = useState<FlagDecisions>({});
  const { mutate, error, isPending } = useMutation({
    mutationFn: (decided: FlagDecisions) => api.post<Review>(`${path}/claim`, { flags: decided }),
    onSuccess: (claimed) => setReview(claimed),
    // One at a time, so that the last answer on screen is the last that the server gave.
    scope: { id: path },
  });
  useEffect(() => mutate(flags), [mutate, flags]);

  const renew = (): void => mutate(flags);
  const claim: Claim = {
    path,
    error,
    isRenewing: isPending,
    flags,
    decideFlag: (markerCode, flag) => setFlags({ ...flags, [markerCode]: flag }),
    renew,
    renewAfter({ code }) {
      if (['review_changed', 'lab_notes_changed', 'not_claimed'].includes(code)) renew();
    },
  };
  return [review, claim];
}
