import { sixDigitCode } from '@rowan/core/fields';
import { CODE_LIFETIME_MINUTES } from '@rowan/core/sign-in';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Intro } from '@/components/ui/Intro';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { FONTS, TYPE } from '@/constants/theme';
import { messageOf } from '@/services/apiError';
import { requestCode } from '@/services/auth';
import { useSignIn } from './useSignIn';

interface Props {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: Props): ReactNode {
  const [code, setCode] = useState('');
  const { attempt, isBusy, failure, clearFailure } = useSignIn();

  function enter(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === code) return;
    setCode(digits);
    clearFailure();
    if (sixDigitCode.safeParse(digits).success) void attempt({ email, code: digits });
  }

  async function sendNewCode(): Promise<void> {
    try {
      await requestCode(email);
      setCode('');
      clearFailure();
      toast("We've sent a new code.");
    } catch (error) {
      toast(messageOf(error), 'urgent');
    }
  }

  return (
    <Screen
      onExit={onBack}
      footer={<Button label="Sign in" busy={isBusy} onPress={() => attempt({ email, code })} />}
    >
      <Intro
        title="Check your email"
        message={`We've sent a code to ${email}. Enter it here, or open the email's link on this phone.`}
      />
      {/* No maxLength: it would cut short a code that is pasted with spaces. */}
      <TextField
        label="Six-digit code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. If you can't find it, look in your junk folder.`}
        error={failure?.message}
        value={code}
        onChangeText={enter}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      />
      <Button
        variant={failure?.isFinal ? 'secondary' : 'quiet'}
        label="Send a new code"
        onPress={sendNewCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.semibold,
    fontSize: TYPE.title.fontSize,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
