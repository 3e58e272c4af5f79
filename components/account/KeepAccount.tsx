import { inLondon, type Instant } from '@rowan/core/calendar';
import { type ReactNode, useState } from 'react';
import { Drawing } from '@/components/brand/Drawing';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { signOut } from '@/services/auth';
import { useNow } from '@/services/clock';
import { cancelDeletion, downloadMyData } from '@/stores/account';
import { formatDay } from '@/utils/dates';
import { NextChargeNotice } from './NextChargeNotice';

export function KeepAccount({ purgeDueAt }: { purgeDueAt: Instant }): ReactNode {
  const now = useNow();
  const [error, setError] = useState<string | null>(null);

  const keep = (): Promise<void> =>
    cancelDeletion().then(
      () => toast('Welcome back. Nothing was deleted.'),
      (failure) => setError(messageOf(failure)),
    );

  const footer = (
    <>
      {error ? <Notice tone="urgent" message={error} /> : null}
      <Button label="Keep my account" onPress={keep} />
      <Button variant="quiet" label="No, sign me out" onPress={signOut} />
    </>
  );

  return (
    <Screen exit="none" footer={footer}>
      <Column align="center">
        <Drawing name="sprig" />
        <Intro
          align="center"
          title="Keep your account?"
          message={`You asked us to delete it, and we will on ${formatDay(inLondon(purgeDueAt), now)}. Until then, everything is still here.`}
        />
      </Column>
      <NextChargeNotice />
      <ListGroup>
        <ListRow icon="download-outline" title="Download my data" onPress={downloadMyData} />
      </ListGroup>
    </Screen>
  );
}
