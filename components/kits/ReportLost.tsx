import { reportableFrom } from '@rowan/core/kits/delays';
import type { Kit } from '@rowan/core/kits/kit';
import { hasReached } from '@rowan/core/kits/status';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { messageOf } from '@/services/apiError';
import { useNow } from '@/services/clock';
import { reportLost } from '@/stores/kits';
import { formatDayAndTime } from '@/utils/dates';

export function ReportLost({ kit }: { kit: Kit }): ReactNode {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const from = reportableFrom(kit);
  if (!from || kit.lostAt) return null;

  const isSample = hasReached(kit.status, 'collected');
  function close(): void {
    setIsOpen(false);
    setError(null);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="help-buoy-outline"
          title={isSample ? "My sample hasn't reached the lab" : "My kit hasn't arrived"}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {now < from ? (
        <Sheet
          visible={isOpen}
          title="It may still be on its way"
          onClose={close}
          footer={<Button label="OK" onPress={close} />}
        >
          <Text color="muted">
            {`The post can take a few days. If there's no sign of it by ${formatDayAndTime(from, now)}, come back here to report it lost.`}
          </Text>
        </Sheet>
      ) : (
        <ConfirmSheet
          visible={isOpen}
          title={isSample ? 'Report your sample lost?' : 'Report your kit lost?'}
          message="It should have arrived by now. You won't be charged for a replacement."
          confirmLabel="Report it lost"
          cancelLabel="Wait a little longer"
          error={error}
          onConfirm={() =>
            reportLost(kit.id).then(close, (failure) => setError(messageOf(failure)))
          }
          onClose={close}
        />
      )}
    </>
  );
}
