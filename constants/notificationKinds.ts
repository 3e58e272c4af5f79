import type { NotificationKind } from '@rowan/core/notifications/notification';
import type { IconName } from '@/components/ui/Icon';

/** How each kind is named in the app, and as a channel in Android's own settings. */
export const NOTIFICATION_KINDS: Record<
  NotificationKind,
  { name: string; description: string; icon: IconName }
> = {
  result: {
    name: 'Results',
    description: 'When a GP has reviewed or updated them.',
    icon: 'pulse-outline',
  },
  kit: {
    name: 'Kits',
    description: 'When a kit is sent, arrives or reaches the lab.',
    icon: 'cube-outline',
  },
  payment: {
    name: 'Payments',
    description: 'Receipts, problems and a reminder before each charge.',
    icon: 'card-outline',
  },
  booking: {
    name: 'Clinic visits',
    description: 'Confirmations, changes and a reminder the day before.',
    icon: 'calendar-outline',
  },
  plan: {
    name: 'Plan reminders',
    description: 'A nudge when there are actions left to tick.',
    icon: 'leaf-outline',
  },
  account: {
    name: 'Your account',
    description: 'Important changes to your account.',
    icon: 'person-outline',
  },
};
