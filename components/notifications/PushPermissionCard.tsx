import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowLabel } from '@/components/ui/RowLabel';
import { askForPush, usePush } from '@/stores/push';

interface Props {
  title?: string;
  reason?: string;
}

/** Says why before the phone asks, since the phone will ask only once or twice. */
export function PushPermissionCard({
  title = "Hear when there's news",
  reason = "We'll tell you when your kit is on its way and when your results are ready.",
}: Props): ReactNode {
  const canAsk = usePush(({ permission }) => permission === 'askable');
  const [hasAnswered, setHasAnswered] = useState(false);
  if (!canAsk || hasAnswered) return null;
  return (
    <Card>
      <Row gap="ms" align="flex-start">
        <RowLabel
          leading={<IconTile icon="notifications-outline" />}
          title={title}
          description={`${reason} A notification never shows a result.`}
        />
      </Row>
      <Button
        compact
        variant="secondary"
        label="Turn on notifications"
        onPress={() => askForPush().finally(() => setHasAnswered(true))}
      />
    </Card>
  );
}
