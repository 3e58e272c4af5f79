import { Button } from '@mantine/core';
import { IconLock } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Loading } from '../ui/Loading';
import { Page } from '../ui/Page';
import { ReviewDesk } from './ReviewDesk';
import { type Claim, useClaim } from './useClaim';

export function ReviewPage(): ReactNode {
  const { resultSetId = '' } = useParams();
  // The key keeps one customer's comment and edits from being carried to the next.
  return <ClaimedReview key={resultSetId} resultSetId={resultSetId} />;
}

function ClaimedReview({ resultSetId }: { resultSetId: string }): ReactNode {
  const [review, claim] = useClaim(resultSetId);
  if (review) return <ReviewDesk review={review} claim={claim} />;
  return (
    <Page title="Review">
      <Unopened {...claim} />
    </Page>
  );
}

function Unopened({ error, renew }: Claim): ReactNode {
  if (!error) return <Loading />;
  if (['unreachable', 'server_error'].includes(error.code))
    return <ErrorState error={error} onRetry={renew} />;
  return (
    <EmptyState
      icon={IconLock}
      tone="info"
      title="You can't open this result"
      text={error.message}
      action={
        <Button component={Link} to="/reviews">
          Back to the queue
        </Button>
      }
    />
  );
}
