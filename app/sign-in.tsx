import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { EmailStep } from '@/components/sign-in/EmailStep';
import { LinkStep } from '@/components/sign-in/LinkStep';

export default function SignInRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [{ email, hasCode }, setProgress] = useState({ email: '', hasCode: false });

  function askForEmail(): void {
    router.setParams({ token: undefined });
    setProgress({ email, hasCode: false });
  }

  if (token) return <LinkStep token={token} onGiveUp={askForEmail} />;
  if (hasCode) return <CodeStep email={email} onBack={askForEmail} />;
  return (
    <EmailStep
      lastEmail={email}
      onSent={(sentTo) => setProgress({ email: sentTo, hasCode: true })}
    />
  );
}
