import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps, useFieldBox } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends InputProps, FieldProps {
  label: string;
  /** A unit, such as "kg". */
  suffix?: string;
}

export function TextField({ label, hint, error, suffix, ...input }: TextFieldProps): ReactNode {
  const box = useFieldBox();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[box.resting, focused && box.focused, Boolean(error) && box.invalid]}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
