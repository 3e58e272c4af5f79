import { releaseSchema } from '@rowan/core/reviews/decisions';
import type { QueuedReview, Review } from '@rowan/core/reviews/review';
import { useNavigate } from 'react-router';
import type { z } from 'zod';
import { api } from '../api/client';
import { LEAVE_FREELY } from '../ui/LeaveGuard';
import { type ApiForm, useApiForm } from '../ui/useApiForm';
import { isOpenToMe, pageOf, QUEUE } from './queue';
import type { Claim } from './useClaim';

const draftSchema = releaseSchema.pick({ gpComment: true, editedAdvice: true, removed: true });
type Draft = z.infer<typeof draftSchema>;

export type ReleaseForm = ApiForm<Draft>;

/** A correction or a decided flag can take away an item that the GP had already edited. */
function editsThatStillApply({ editedAdvice, removed }: Draft, review: Review): Partial<Draft> {
  const ids = [
    ...[...review.advice, ...review.insights].map(({ id }) => id),
    ...review.actions.map(({ code }) => code),
  ];
  return {
    editedAdvice: Object.fromEntries(
      Object.entries(editedAdvice).filter(([id]) => ids.includes(id)),
    ),
    removed: removed.filter((id) => ids.includes(id)),
  };
}

/** If the queue can't be read, its own page will say so. The release has still succeeded. */
async function nextPage(): Promise<string> {
  const queue = await api.get<QueuedReview[]>(QUEUE).catch(() => []);
  const next = queue.find(isOpenToMe);
  return next ? pageOf(next) : '/reviews';
}

export function useRelease(review: Review, { path, flags, renewAfter }: Claim): ReleaseForm {
  const navigate = useNavigate();
  return useApiForm<Draft, Draft, void>({
    schema: draftSchema,
    initialValues: { gpComment: '', editedAdvice: {}, removed: [] },
    send: (draft) =>
      api.post(`${path}/release`, {
        revision: review.revision,
        gpComment: draft.gpComment,
        flags,
        ...editsThatStillApply(draft, review),
      }),
    success: `Released to ${review.customer.name}.`,
    onDone: async () => navigate(await nextPage(), { ...LEAVE_FREELY, replace: true }),
    onRefused: renewAfter,
  });
}
