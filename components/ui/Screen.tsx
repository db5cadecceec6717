import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/core/theme/createStyles';
import { SPACING } from '@/core/theme/tokens';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Stays between the header and the scrolling content: search, filters, tabs. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  /** For content with its own virtualized list, which takes `LIST_PROPS`. */
  hasList?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard avoidance and scrolling. */
export function Screen({
  title,
  toolbar,
  footer,
  hasList,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const keyboardHeight = useKeyboardHeight();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  // Android draws edge to edge and does not resize the window, so both platforms pad for the keyboard.
  const bottomInset = isTab
    ? Math.max(0, keyboardHeight - tabBarHeight)
    : Math.max(insets.bottom, keyboardHeight);
  const goBack = !isTab && navigation.canGoBack() ? () => navigation.goBack() : undefined;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && <ScreenHeader title={title} onBack={goBack} {...headerProps} />}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {hasList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <FormScrollView contentStyle={[listStyles.content, styles.spaced]}>{children}</FormScrollView>
      )}
      <View style={[Boolean(footer) && styles.footerSurface, { paddingBottom: bottomInset }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const listStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});

/** The page's padding, and a window of one screen on each side of the visible rows. */
export const LIST_PROPS = {
  contentContainerStyle: listStyles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  initialNumToRender: 9,
  maxToRenderPerBatch: 5,
  windowSize: 3,
} as const;

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  spaced: { gap: SPACING.md },
  toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footerSurface: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
