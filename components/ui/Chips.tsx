import type { ReactNode } from 'react';
import { Chip, type ChipContent } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';
import { choose, isChosen, type OptionValue, type Selection } from './selection';
import { SideScroller } from './SideScroller';

type Props<Value extends OptionValue> = FieldProps &
  Selection<Value> & {
    options: readonly (ChipContent & { value: Value })[];
    /** One line that scrolls sideways, as filters do, in place of lines that wrap. */
    scroll?: boolean;
  };

export function Chips<Value extends OptionValue>(props: Props<Value>): ReactNode {
  const { label, hint, error, options, multiple, scroll } = props;
  const chips = (
    <Row wrap={!scroll} role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value, ...content }) => (
        <Chip
          key={String(value)}
          role={multiple ? 'checkbox' : 'radio'}
          checked={isChosen(props, value)}
          onPress={() => choose(props, value)}
          {...content}
        />
      ))}
    </Row>
  );
  return (
    <Field label={label} hint={hint} error={error}>
      {scroll ? <SideScroller>{chips}</SideScroller> : chips}
    </Field>
  );
}
