import 'react-native-gesture-handler/jestSetup';
import './audio/nativeMocks';
import './drive/nativeMocks';
import './editor/nativeMocks';
import './files/nativeMocks';
import './plan/nativeMocks';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// On Android, each `SymbolView` sets state when its font has loaded, which can be after the test has ended.
jest.mock('expo-symbols', () => ({
  ...jest.requireActual('expo-symbols'),
  SymbolView: jest.requireActual('react-native').View,
}));

// Where Node's Buffer exists, @exodus/bytes takes Expo's UTF-8 TextDecoder for Node's and fails to load.
// Hermes has no Buffer, so loading the library first without one gives the code that a phone runs.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
