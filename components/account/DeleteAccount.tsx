import { purgeDueAt } from '@rowan/core/account/deletion';
import { inLondon } from '@rowan/core/calendar';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { useNow } from '@/services/clock';
import { downloadMyData, requestDeletion } from '@/stores/account';
import { formatDay } from '@/utils/dates';
import { DeletionSteps } from './DeletionSteps';

export function DeleteAccount(): ReactNode {
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);
  const purgeDay = formatDay(inLondon(purgeDueAt(now)), now);
  const isConfirmed = typed.trim().toUpperCase() === 'DELETE';

  const confirm = (): Promise<void> =>
    requestDeletion().then(
      () => toast(`Your account will be deleted on ${purgeDay}.`),
      (failure) => setError(messageOf(failure)),
    );

  const footer = (
    <>
      {error ? <Notice tone="urgent" message={error} /> : null}
      <Button
        variant="danger"
        label="Delete my account"
        disabled={!isConfirmed}
        onPress={confirm}
      />
    </>
  );

  return (
    <Screen title="Delete my account" footer={footer}>
      <DeletionSteps purgeDay={purgeDay} />
      <Button
        variant="secondary"
        icon="download-outline"
        label="Download my data first"
        onPress={downloadMyData}
      />
      <TextField
        label="Type DELETE to confirm"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
