import { View } from 'react-native';

/** How the customer answers when the phone asks. */
export const cameraPermission = { granted: true };

export const useCameraPermissions = () => [null, async () => cameraPermission];

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
