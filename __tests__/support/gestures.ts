import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import backHandler from './fakes/backHandler';
import { androidDialog } from './fakes/datePicker';

/** Waits for a control that is ready to be pressed, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  await act(async () => void fireEvent.press(control));
}

/** Replaces the text of the field with this label. */
export async function fill(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Works a DateField as each platform has it: a dialog on Android, wheels and Done on iOS. */
export async function pickDate(label: string, date: Date) {
  await press(label);
  if (Platform.OS === 'android')
    return act(async () => androidDialog.current.onValueChange({}, date));
  fireEvent(await screen.findByTestId('date-wheels'), 'valueChange', {}, date);
  await press('Done');
}

export async function pullDown() {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(() => control.props.onRefresh());
}

/** The newest listener hears first, and the first to return true has handled it. */
export async function pressAndroidBack() {
  await act(async () => void backHandler.listeners('hardwareBackPress').findLast((hear) => hear()));
}
