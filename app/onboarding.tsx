import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function OnboardingRoute(): ReactNode {
  return <Screen title="Onboarding" exit="none" />;
}
