import { View } from 'react-native';

export const androidDialog = { current: null };

export const DateTimePickerAndroid = {
  open(options) {
    androidDialog.current = options;
  },
};

export default function DateTimePicker(props) {
  return <View testID="date-wheels" {...props} />;
}
