import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// The library takes Node's Buffer as proof of a full TextDecoder, but the preset installs Expo's,
// which decodes only UTF-8. Loaded without Buffer, it runs the code that it runs on a phone.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return library;
});

// React Native installs these, and its preset does not. A test runs the callbacks if it needs idle time.
Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });

// Lists and navigators set state from timers. The testing library advances fake timers inside `act`.
jest.useFakeTimers();

setUpTests();
