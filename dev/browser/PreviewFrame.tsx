import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** react-native-web takes the layout direction from this prop, which React Native's types lack. */
const RIGHT_TO_LEFT: object = { dir: 'rtl' };

/** `I18nManager` does nothing in a browser. This gives the preview a phone's direction and width. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir: 'rtl', lang: 'ar' });
  }, []);
  return (
    <View {...RIGHT_TO_LEFT} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 480, marginHorizontal: 'auto', overflow: 'hidden' },
});
