import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Android sends only the `Did` events. */
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'] as const;

function readCurrentHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * The distance from the window's bottom to the keyboard's top, or 0 without a keyboard. Unlike
 * `KeyboardAvoidingView`, it also counts a keyboard that was open before the component mounted.
 */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(readCurrentHeight);

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map((name) =>
        Keyboard.addListener(name, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      ),
      ...HIDE_EVENTS.map((name) => Keyboard.addListener(name, () => setHeight(0))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height above its navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}
