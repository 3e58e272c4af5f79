import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { MINI_PLAYER_CLEARANCE, MiniPlayer } from '@/components/content/MiniPlayer';
import { AboveDock } from '@/components/navigation/AboveDock';
import { TabDock } from '@/components/navigation/TabDock';
import { usePlayer } from '@/stores/player';

export default function TabsLayout(): ReactNode {
  const episode = usePlayer(({ current }) => current?.episode);
  return (
    <AboveDock value={episode ? MINI_PLAYER_CLEARANCE : 0}>
      <Tabs tabBar={(props) => <TabDock {...props} />} screenOptions={{ headerShown: false }} />
      {episode && <MiniPlayer episode={episode} />}
    </AboveDock>
  );
}
