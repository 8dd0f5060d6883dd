import 'react-native-gesture-handler/jestSetup';
import './audio/nativeMocks';
import './drive/nativeMocks';
import './editor/nativeMocks';
import './files/nativeMocks';
import './plan/nativeMocks';
import './storage/nativeMocks';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
