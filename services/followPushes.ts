import { AppState } from 'react-native';
import { z } from 'zod';
import { openRoute } from '@/components/navigation/openRoute';
import { markRead } from '@/stores/inbox';
import { registerIfAllowed } from '@/stores/push';
import { useConnection } from './connection';
import { services } from './services';
import { refresh } from './sync';

// The router would hand anything but a path of ours to the browser.
const tappedSchema = z.object({ id: z.guid(), route: z.string().regex(/^\/(?!\/)/) });

function openTapped(data: unknown): void {
  const { data: message } = tappedSchema.safeParse(data);
  if (!message) return;
  void markRead([message]);
  openRoute(message.route);
}

/** Keeps this phone registered and acts on its pushes, until the function it gives is called. */
export function followPushes(): () => void {
  registerIfAllowed();
  // The customer may be coming back from allowing notifications in the phone's settings.
  const onForeground = AppState.addEventListener('change', (state) => {
    if (state === 'active') registerIfAllowed();
  });
  const stops = [
    () => onForeground.remove(),
    useConnection.subscribe((connection, before) => {
      if (before.isOffline && !connection.isOffline) registerIfAllowed();
    }),
    services().push.onArrival(refresh),
    services().push.onTap(openTapped),
  ];
  return () => stops.forEach((stop) => stop());
}
