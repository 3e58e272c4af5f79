import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/asyncStorage'));
jest.mock('@react-native-community/datetimepicker', () => require('./fakes/datePicker'));
jest.mock('@react-native-community/netinfo', () => require('./fakes/netInfo'));
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-camera', () => require('./fakes/camera'));
jest.mock('expo-crypto', () => require('./fakes/crypto'));
jest.mock('expo-device', () => ({ modelName: 'Sample Phone' }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./fakes/linking').linking,
}));
jest.mock('expo-local-authentication', () => require('./fakes/screenLock').localAuthentication);
jest.mock('expo-notifications', () => require('./fakes/notifications').expoNotifications);
jest.mock('expo-screen-capture', () => require('./fakes/screenLock').screenCapture);
jest.mock('react-native/Libraries/AppState/AppState', () => require('./fakes/appState'));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => require('./fakes/backHandler'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('zustand/vanilla', () => require('./fakes/memory'));
