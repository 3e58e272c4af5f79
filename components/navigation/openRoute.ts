import { router } from 'expo-router';
import { TABS } from './tabs';

const TAB_ROUTES = TABS.map(({ name }) => (name === 'index' ? '/' : `/${name}`));

/** Opens any route from anywhere. Left alone, the router would stack a second set of tabs. */
export function openRoute(route: string): void {
  if (TAB_ROUTES.includes(route) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}
