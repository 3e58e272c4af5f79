import type { InboxItem } from '@rowan/core/notifications/notification';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { openRoute } from '@/components/navigation/openRoute';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import { useLargeText } from '@/hooks/useLargeText';
import { useNow } from '@/services/clock';
import { isUnread, markRead } from '@/stores/inbox';
import { formatDay, formatTime } from '@/utils/dates';

export function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const { kind, title, body, route, createdAt } = item;
  const now = useNow();
  const largeText = useLargeText();
  const unread = isUnread(item);
  const when = isSameDay(createdAt, now)
    ? `Today, ${formatTime(createdAt)}`
    : formatDay(createdAt, now);

  function open(): void {
    if (unread) void markRead([item]);
    openRoute(route);
  }

  return (
    <Card aria-label={`${unread ? 'Unread. ' : ''}${title}. ${body} ${when}`} onPress={open}>
      <Row gap="ms" align="flex-start">
        {!largeText && (
          <IconTile icon={NOTIFICATION_KINDS[kind].icon} tone={unread ? 'accent' : 'neutral'} />
        )}
        <Column gap="xs" grow>
          <Text variant={unread ? 'bodyStrong' : 'body'}>{title}</Text>
          <Text variant="small" color="muted">
            {body}
          </Text>
          <Row gap="xs">
            <Text variant="caption" color="muted" grow>
              {when}
            </Text>
            {unread && (
              <>
                <Icon name="ellipse" size={8} color="accent" />
                <Text variant="captionStrong" color="accent">
                  New
                </Text>
              </>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
