import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { ErrorState } from './ErrorState';

/** A layout exports this as its `ErrorBoundary`. The error may quote health data, so it is not shown. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <ErrorState
          message="Rowan couldn't show this screen. If it happens again, close the app and reopen it."
          onRetry={retry}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
