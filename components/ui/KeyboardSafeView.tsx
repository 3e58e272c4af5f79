import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and shrinks above the keyboard. Edge-to-edge Android does not resize the window,
 * so it pads as iOS does. The keyboard may cover the room that the content keeps for the home bar.
 */
export function KeyboardSafeView({ style, ...rest }: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[{ flex: 1 }, style]}
      {...rest}
    />
  );
}
