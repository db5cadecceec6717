import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useKeyboardHeight } from './useKeyboardHeight';

const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 260 } }));
}

function renderHeight() {
  const wrapper = ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
  return renderHook(useKeyboardHeight, { wrapper }).result;
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

test.each([
  ['ios', 260],
  ['android', 308],
])('on %s the keyboard’s top is %i points above the window’s bottom', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const height = renderHeight();
  emitKeyboardEvent('keyboardDidShow');
  expect(height.current).toBe(expected);
});

test('a keyboard that was already open counts', () => {
  renderHeight();
  emitKeyboardEvent('keyboardDidShow');
  expect(renderHeight().current).toBe(260);
});

test('a closed keyboard has no height on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const height = renderHeight();
  emitKeyboardEvent('keyboardDidShow');
  emitKeyboardEvent('keyboardDidHide');
  expect(height.current).toBe(0);
});
