import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { maxTime } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { formatLongDate, formatTime } from '@/utils/dates';
import { Button } from './Button';
import { Field, type FieldProps, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MODES = {
  date: { icon: 'calendar-outline', prompt: 'Choose a date', format: formatLongDate },
  time: { icon: 'time-outline', prompt: 'Choose a time', format: formatTime },
} as const;

interface Props extends FieldProps {
  label: string;
  mode?: keyof typeof MODES;
  value: Date | null;
  onChange: (value: Date) => void;
  /** Where the picker opens while there is no value. */
  startAt?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Opens Android's calendar on its list of years, as suits a date of birth. */
  yearFirst?: boolean;
}

/** Opens the system's dialog on Android, and wheels in a sheet on iOS. */
export function DateField({
  mode = 'date',
  value,
  onChange,
  startAt,
  minimumDate,
  maximumDate,
  yearFirst,
  ...field
}: Props): ReactNode {
  const { scheme } = useTheme();
  const box = useFieldBox();
  const [draft, setDraft] = useState<Date | null>(null);
  const { icon, prompt, format } = MODES[mode];
  const shown = value ? format(value) : prompt;
  const picker = { mode, minimumDate, maximumDate };

  function open(): void {
    Keyboard.dismiss();
    const wanted = value ?? startAt ?? new Date();
    // The wheels show the nearest allowed date without reporting it, and Done must give that one.
    const start = min([max([wanted, minimumDate ?? wanted]), maximumDate ?? maxTime]);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      firstDayOfWeek: 1,
      startOnYearSelection: yearFirst,
      onValueChange: (_event, picked) => onChange(picked),
    });
  }

  function finish(picked: Date): void {
    setDraft(null);
    onChange(picked);
  }

  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[box.resting, Boolean(field.error) && box.invalid]}
      >
        <Text color={value ? 'text' : 'muted'} grow>
          {shown}
        </Text>
        <Icon name={icon} color="accent" />
      </Tappable>
      {draft && (
        <Sheet
          visible
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            {...picker}
            value={draft}
            display="spinner"
            locale="en-GB"
            themeVariant={scheme}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Field>
  );
}
