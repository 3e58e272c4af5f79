import { Linking } from 'react-native';
import { toast } from '@/components/ui/toast';

export function openLink(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => toast("Your phone couldn't open that link.", 'caution'));
}
