import { Linking } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';

export const OPEN_PHONE_SETTINGS: Action = {
  label: 'Open phone settings',
  onPress: () =>
    Linking.openSettings().catch(() => toast("Your phone couldn't open its settings.", 'caution')),
};
