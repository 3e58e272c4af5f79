import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { ToastHost } from '@/components/ui/ToastHost';
import { pickDate } from '../support/gestures';

const GOALS = [
  { value: 'energy', label: 'Energy' },
  { value: 'sleep', label: 'Sleep' },
];

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

function wrapper({ children }) {
  return <SafeAreaInsetsContext value={{ top: 47, bottom: 34 }}>{children}</SafeAreaInsetsContext>;
}

function Holding({ control: Control, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return <Control value={value} onChange={setValue} {...props} />;
}

/** Gives a function for each payment that the button starts, which finishes it. */
function renderPayButton() {
  const payments = [];
  render(<Button label="Pay" onPress={() => new Promise((finish) => payments.push(finish))} />);
  return payments;
}

test('two taps in one frame start one payment', () => {
  const payments = renderPayButton();
  act(() => {
    press('button', 'Pay');
    press('button', 'Pay');
  });
  expect(payments).toHaveLength(1);
});

test('a button says that it is busy while its work runs', () => {
  renderPayButton();
  press('button', 'Pay');
  expect(screen.getByRole('button', { name: 'Pay' })).toBeBusy();
});

test('a button works again once its work ends', async () => {
  const payments = renderPayButton();
  press('button', 'Pay');
  await act(async () => payments[0]());
  press('button', 'Pay');
  expect(payments).toHaveLength(2);
});

test('picking a radio choice replaces the last', () => {
  render(<Holding control={ChoiceGroup} options={GOALS} initial="energy" />);
  press('radio', 'Sleep');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Sleep');
});

test('pressing a ticked choice clears only that one', () => {
  render(<Holding control={ChoiceGroup} multiple options={GOALS} initial={['energy', 'sleep']} />);
  press('checkbox', 'Energy');
  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent('Energy');
});

test('a stepper stops at its limit', () => {
  render(<Holding control={Stepper} label="Months" initial={5} min={1} max={6} />);
  press('button', 'Increase: Months');
  press('button', 'Increase: Months');
  expect(screen.getByText('6')).toBeOnTheScreen();
});

test('a switch row is one switch, turned on by pressing its words', () => {
  render(<Holding control={SwitchRow} title="Reminders" initial={false} />);
  fireEvent.press(screen.getByText('Reminders'));
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a form field shows why its value was refused', async () => {
  function TownForm() {
    const resolver = zodResolver(z.object({ town: z.string('Enter your town.') }));
    const { control, handleSubmit } = useForm({ resolver });
    return (
      <>
        <FormField control={control} name="town" label="Town" />
        <Button label="Save" onPress={handleSubmit(() => {})} />
      </>
    );
  }
  render(<TownForm />);
  press('button', 'Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your town.');
});

test('a confirmation cannot be closed while its work runs', () => {
  function Cancelling({ value, onChange }) {
    return (
      <ConfirmSheet
        visible={value}
        title="Cancel?"
        message="No more kits."
        confirmLabel="Yes"
        onConfirm={() => new Promise(() => {})}
        onClose={() => onChange(false)}
      />
    );
  }
  render(<Holding control={Cancelling} initial />, { wrapper });
  press('button', 'Yes');
  press('button', 'Close');
  expect(screen.getByText('No more kits.')).toBeOnTheScreen();
});

test('a toast goes away when it is pressed', () => {
  render(<ToastHost />, { wrapper });
  act(() => toast('Saved'));
  press('button', 'Saved');
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a date field shows the date that was picked', async () => {
  render(<Holding control={DateField} label="Born" initial={null} />, { wrapper });
  await pickDate('Born', new Date(1988, 3, 12));
  expect(screen.getByText('12 April 1988')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('Done on untouched wheels gives the allowed date that they show', () => {
    render(
      <Holding
        control={DateField}
        label="Born"
        initial={null}
        maximumDate={new Date(2001, 0, 1)}
      />,
      { wrapper },
    );
    press('button', 'Born');
    press('button', 'Done');
    expect(screen.getByText('1 January 2001')).toBeOnTheScreen();
  });
}
