import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SignInRoute(): ReactNode {
  return <Screen title="SignIn" exit="none" />;
}
