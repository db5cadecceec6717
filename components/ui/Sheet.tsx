import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { MOTION_MILLISECONDS, RADII, SPACING } from '@/core/theme/tokens';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';

const ENTRY_DISTANCE = 64;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** For content with its own virtualized list: the sheet takes the full height and does not scroll. */
  hasList?: boolean;
  children?: ReactNode;
}

function SheetPanel({ title, subtitle, onClose, footer, hasList, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, useKeyboardHeight());
  const progress = useSharedValue(0);
  useAndroidBack(onClose);

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_MILLISECONDS }));
  }, [progress]);

  const scrimMotion = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelMotion = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimMotion]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, hasList && styles.fill, { paddingBottom: bottomInset }, panelMotion]}
      >
        <Row style={styles.header}>
          <Column isFlexible>
            <AppText variant="heading" role="heading" numberOfLines={3}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
        </Row>
        {hasList ? (
          <View style={[styles.fill, styles.content]}>{children}</View>
        ) : (
          <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        )}
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </View>
  );
}

/** A bottom sheet, open while it is mounted. Android's back button and the scrim call `onClose`. */
export function Sheet(props: SheetProps): ReactNode {
  // A keyboard that is already open would cover the sheet. This runs before the sheet's own fields mount.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // An earlier toast would cover the sheet's buttons.
  const showToast = useShowToast();
  useEffect(() => showToast(null), [showToast]);
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  header: {
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
