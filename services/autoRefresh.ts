import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useConnection } from './connection';
import { refresh } from './sync';

const WHILE_OPEN_MS = 60_000;

/** Refreshes now, on reconnecting, on coming to the front and while open. Gives the way to stop. */
export function startAutoRefresh(): () => void {
  void refresh();

  const stopOnReconnect = useConnection.subscribe((connection, before) => {
    if (before.isOffline && !connection.isOffline) void refresh();
  });
  const onForeground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // iOS tells an app nothing of the network while it is in the background.
    void NetInfo.refresh();
    void refresh();
  });
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') void refresh();
  }, WHILE_OPEN_MS);

  return () => {
    stopOnReconnect();
    onForeground.remove();
    clearInterval(timer);
  };
}
