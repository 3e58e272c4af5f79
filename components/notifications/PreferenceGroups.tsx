import {
  type Channels,
  type NotificationPreferences,
  preferencesSchema,
} from '@rowan/core/notifications/preferences';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import { notificationPreferencesStore } from '@/stores/inbox';

const KINDS = preferencesSchema.keyof().options;

const CHANNELS: { channel: keyof Channels; title: string }[] = [
  { channel: 'push', title: 'Notification' },
  { channel: 'email', title: 'Email' },
];

export function PreferenceGroups({ chosen }: { chosen: NotificationPreferences }): ReactNode {
  return KINDS.map((kind) => {
    const { name, description } = NOTIFICATION_KINDS[kind];
    return (
      <ListGroup key={kind} title={name} footnote={description}>
        {CHANNELS.map(({ channel, title }) => (
          <SwitchRow
            key={channel}
            title={title}
            aria-label={`${name}: ${title}`}
            value={chosen[kind][channel]}
            onChange={(isOn) =>
              notificationPreferencesStore.queue({
                ...chosen,
                [kind]: { ...chosen[kind], [channel]: isOn },
              })
            }
          />
        ))}
      </ListGroup>
    );
  });
}
