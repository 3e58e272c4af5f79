import type { ReactNode } from 'react';
import { Choice, type ChoiceContent } from './Choice';
import { Column } from './Column';
import { Field, type FieldProps } from './Field';
import { choose, isChosen, type OptionValue, type Selection } from './selection';

type Props<Value extends OptionValue> = FieldProps &
  Selection<Value> & { options: readonly (ChoiceContent & { value: Value })[] };

export function ChoiceGroup<Value extends OptionValue>(props: Props<Value>): ReactNode {
  const { label, hint, error, options, multiple } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <Column gap="sm" role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({ value, ...content }) => (
          <Choice
            key={String(value)}
            kind={multiple ? 'checkbox' : 'radio'}
            checked={isChosen(props, value)}
            onPress={() => choose(props, value)}
            {...content}
          />
        ))}
      </Column>
    </Field>
  );
}
