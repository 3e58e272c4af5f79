import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppLock } from '@/components/account/AppLock';
import { SessionRoutes } from '@/components/shell/SessionRoutes';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { startAutoRefresh } from '@/services/autoRefresh';
import { useAppearance } from '@/stores/appearance';

export { CrashScreen as ErrorBoundary } from '@/components/ui/CrashScreen';

export default function RootLayout(): ReactNode {
  const appearance = useAppearance();
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => startAutoRefresh(), []);

  return (
    <GestureHandlerRootView>
      <ThemeProvider {...appearance}>
        <AppLock>
          <SessionRoutes />
          <ToastHost />
        </AppLock>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
