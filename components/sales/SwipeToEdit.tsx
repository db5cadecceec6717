import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { MOTION_MILLISECONDS } from '@/core/theme/tokens';

const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 16;
const EDIT_DISTANCE = 56;

interface SwipeToEditProps {
  onEdit: () => void;
  testID: string;
  children: ReactNode;
}

/** Calls `onEdit` after a swipe in either direction. The row must also offer editing on a tap. */
export function SwipeToEdit({ onEdit, testID, children }: SwipeToEditProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  // Most rows are never swiped, so the labels behind a row mount with its first swipe.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  // A reused row keeps its gesture, whose worklets are costly to create.
  const onEditRef = useRef(onEdit);
  useLayoutEffect(() => {
    onEditRef.current = onEdit;
  });
  const handleEdit = useCallback(() => onEditRef.current(), []);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, -ACTION_WIDTH, ACTION_WIDTH)))
        // eslint-disable-next-line react-hooks/refs -- The ref is read when the swipe ends, not during render.
        .onEnd(({ translationX }, isCompleted) => {
          offset.set(withTiming(0, { duration: MOTION_MILLISECONDS }));
          if (isCompleted && Math.abs(translationX) >= EDIT_DISTANCE) scheduleOnRN(handleEdit);
        }),
    [handleEdit, offset, testID],
  );
  const rowMotion = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const action = hasBeenSwiped && (
    <View style={styles.action}>
      <Icon name="create-outline" color="info" />
      <AppText variant="badge" color="info">
        {t('common.edit')}
      </AppText>
    </View>
  );

  return (
    <View>
      {hasBeenSwiped && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.actions]}>
          {action}
          {action}
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, rowMotion]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  actions: { flexDirection: 'row', justifyContent: 'space-between', backgroundColor: tones.info.fill },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  row: { backgroundColor: colors.card },
}));
