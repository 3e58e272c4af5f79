import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SPACE, TYPE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare themed input inside TextField and SearchField. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, rest.multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // No line height: on iOS it pushes a single line of input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACE.ms,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
