import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabDock } from '@/components/navigation/TabDock';

export default function TabsLayout(): ReactNode {
  return <Tabs tabBar={(props) => <TabDock {...props} />} screenOptions={{ headerShown: false }} />;
}
