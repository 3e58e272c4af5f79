import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { watchConnection } from '@/services/connection';
import { launch } from '@/services/launch';
import { provideServices, type Services } from '@/services/services';
import { useSession } from '@/stores/session';

void preventAutoHideAsync();

interface Props {
  routes: ComponentProps<typeof ExpoRoot>['context'];
  services: Services;
}

/** What every entry point renders. The splash screen covers it until the root layout is drawn. */
export function App({ routes, services }: Props): ReactNode {
  const hasFonts = useBundledFonts();
  const hasLaunched = useSession(({ status }) => status !== 'launching');

  useEffect(() => {
    provideServices(services);
    void launch();
    return watchConnection();
  }, [services]);

  return hasFonts && hasLaunched ? <ExpoRoot context={routes} /> : null;
}
