import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentToast, useShowToast } from '@/core/feedback/ToastProvider';
import { createStyles } from '@/core/theme/createStyles';
import { MOTION_MILLISECONDS, RADII, SPACING, THEMES, TOUCH_TARGET } from '@/core/theme/tokens';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

const SHORT_DURATION_MILLISECONDS = 3000;
const LONG_DURATION_MILLISECONDS = 7000;
/** Clears the tab bar and a footer with one button. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toast = useCurrentToast();
  const showToast = useShowToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.isError ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS;
    const timer = setTimeout(() => showToast(null), duration);
    return () => clearTimeout(timer);
  }, [showToast, toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_MILLISECONDS)}
      style={[styles.position, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <View role="status" style={styles.toast}>
        <Row isFlexible onTouchEnd={() => showToast(null)}>
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onPrimary" />
          <AppText color="onPrimary" style={styles.message}>
            {message}
          </AppText>
        </Row>
        {action && (
          <Touchable
            aria-label={action.label}
            style={styles.action}
            onPress={() => {
              showToast(null);
              void action.onPress();
            }}
          >
            <AppText weight="bold" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  position: { position: 'absolute', start: SPACING.lg, end: SPACING.lg },
  toast: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  // The toast inverts the page's colours, so its accent comes from the other theme.
  actionLabel: { color: THEMES[colorScheme === 'light' ? 'dark' : 'light'].tones.info.text },
}));
