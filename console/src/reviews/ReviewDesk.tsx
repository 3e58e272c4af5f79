import { Button, Group, Stack } from '@mantine/core';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { withFlags } from '@rowan/core/reviews/open-flags';
import type { Review } from '@rowan/core/reviews/review';
import { type ReactNode, useState } from 'react';
import { LabNotesPanel } from '../labs/LabNotesPanel';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Page } from '../ui/Page';
import { AdvicePanel } from './AdvicePanel';
import { ContactPanel } from './ContactPanel';
import { CustomerPanel } from './CustomerPanel';
import { HandBack } from './HandBack';
import { ReleasePanel } from './ReleasePanel';
import { ResultsTable } from './ResultsTable';
import classes from './ReviewDesk.module.css';
import { ChangedNotice, CorrectionNotice, StaleNotice } from './Notices';
import { SamplePanel } from './SamplePanel';
import { TimeLeft } from './TimeLeft';
import { UrgencyBadge } from './UrgencyBadge';
import type { Claim } from './useClaim';
import { useRelease } from './useRelease';

/** What the GP must do before releasing, if anything. The server checks each of these too. */
function obstacleTo(review: Review, { flags, error }: Claim, hasChanged: boolean): string | null {
  if (error) return 'Reload the result first.';
  if (hasChanged) return 'Confirm that you have read the changed result first.';
  if (withFlags(review.markers, flags).some(({ flag }) => flag === 'undecided')) {
    return 'Decide each open flag first.';
  }
  return review.needsContact ? 'Speak to the customer and record the call first.' : null;
}

export function ReviewDesk({ review, claim }: { review: Review; claim: Claim }): ReactNode {
  const form = useRelease(review, claim);
  const [revisionRead, setRevisionRead] = useState(review.revision);
  const hasChanged = review.revision !== revisionRead;
  const hasTyping = form.fields.isDirty();
  const { name, age, sexAtBirth } = review.customer;

  return (
    <Page
      title={name}
      tabTitle="Review"
      description={
        <Group gap="sm">
          <UrgencyBadge urgency={review.urgency} />
          <span>
            {age}, {sexAtBirth} at birth · Kit {formatKitId(review.kitId)} ·{' '}
            <TimeLeft minutes={review.minutesLeft} />
          </span>
        </Group>
      }
      actions={
        <>
          <Button
            variant="subtle"
            className={classes.skip}
            onClick={() => form.fields.getInputNode('gpComment')?.focus()}
          >
            Skip to your comment
          </Button>
          <HandBack path={claim.path} hasTyping={hasTyping} />
        </>
      }
    >
      {claim.error && <StaleNotice message={claim.error.message} onReload={claim.renew} />}
      {hasChanged && <ChangedNotice onRead={() => setRevisionRead(review.revision)} />}
      {review.releasedComment !== null && <CorrectionNotice comment={review.releasedComment} />}
      <div className={classes.columns}>
        <Stack>
          {(review.needsContact || review.contacts.length > 0) && (
            <ContactPanel review={review} claim={claim} />
          )}
          <LabNotesPanel {...review.lab} />
          <ResultsTable review={review} claim={claim} />
          <SamplePanel review={review} />
          <AdvicePanel review={review} fields={form.fields} />
        </Stack>
        <Stack>
          <CustomerPanel customer={review.customer} />
          <div className={classes.pinned}>
            <ReleasePanel
              review={review}
              claim={claim}
              form={form}
              obstacle={obstacleTo(review, claim, hasChanged)}
            />
          </div>
        </Stack>
      </div>
      <LeaveGuard when={hasTyping} />
    </Page>
  );
}
