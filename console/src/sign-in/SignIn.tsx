import { Center, Paper, Stack } from '@mantine/core';
import { CODE_LIFETIME_MINUTES, type SignedIn } from '@rowan/core/sign-in';
import type { SecondStep } from '@rowan/core/staff/sign-in';
import { type ReactNode, useState } from 'react';
import { api } from '../api/client';
import { writeToken } from '../api/token';
import { Logo } from '../shell/Logo';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Enrolment } from './Enrolment';

/** `lastEmail` is given when a session has just ended. */
export function SignIn({ lastEmail }: { lastEmail?: string }): ReactNode {
  const [email, setEmail] = useState(lastEmail ?? '');
  const [step, setStep] = useState<'email' | 'emailedCode' | SecondStep>('email');
  const startAgain = (): void => setStep('email');

  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack align="center" gap="lg" w="100%" maw={420}>
        <Logo size={56} />
        <Paper withBorder radius="lg" p="xl" w="100%">
          {step === 'email' && (
            <EmailStep
              email={email}
              hasSessionEnded={lastEmail !== undefined}
              onSent={(sentTo) => {
                setEmail(sentTo);
                setStep('emailedCode');
              }}
            />
          )}
          {step === 'emailedCode' && (
            <CodeStep
              title="Check your email"
              text={`If ${email} has a staff account, we've sent it a code that works for ${CODE_LIFETIME_MINUTES} minutes.`}
              label="Emailed code"
              submitLabel="Continue"
              send={(code) =>
                api.post<SecondStep>('/staff/auth/verify', { email, code }).then(setStep)
              }
              onStartAgain={startAgain}
            />
          )}
          {typeof step === 'object' && <AuthenticatorStep {...step} onStartAgain={startAgain} />}
        </Paper>
      </Stack>
    </Center>
  );
}

function AuthenticatorStep({
  ticket,
  enrolment,
  onStartAgain,
}: SecondStep & { onStartAgain(): void }): ReactNode {
  async function signIn(code: string): Promise<void> {
    const { token } = await api.post<SignedIn>('/staff/auth/authenticator', { ticket, code });
    writeToken(token);
  }

  return (
    <CodeStep
      title={enrolment ? 'Set up your authenticator' : 'Open your authenticator'}
      text={
        enrolment
          ? "Scan this with an authenticator app. You'll need the app each time you sign in."
          : 'Enter the code that it shows for Rowan.'
      }
      label="Authenticator code"
      submitLabel="Sign in"
      send={signIn}
      onStartAgain={onStartAgain}
    >
      {enrolment && <Enrolment uri={enrolment.uri} typedKey={enrolment.key} />}
    </CodeStep>
  );
}
