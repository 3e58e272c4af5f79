import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function WelcomeRoute(): ReactNode {
  return <Screen title="Welcome" exit="none" />;
}
