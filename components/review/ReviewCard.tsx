import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/core/theme/ThemeProvider';
import { SPACING, type Tone } from '@/core/theme/tokens';

import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

/** Longer than a double tap, whose second tap would otherwise land on the next card's button. */
const EXIT_MILLISECONDS = 260;
const STATUS_EDGE_WIDTH = 4;

export interface CardAction extends Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'> {
  /** The card fades and its gap closes before `onPress` runs. It returns if its row stays. */
  removesCard?: boolean;
}

interface ActionRowProps {
  actions: CardAction[];
  onSelect: (action: CardAction) => ReturnType<CardAction['onPress']>;
}

export function ActionRow({ actions, onSelect }: ActionRowProps): ReactNode {
  return (
    <Row style={styles.actions}>
      {actions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          icon={action.icon}
          variant={action.variant ?? 'outlined'}
          isCompact
          onPress={() => onSelect(action)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

interface ReviewCardProps {
  tone: Tone;
  actions?: CardAction[];
  children: ReactNode;
}

/** A card with a status edge and a row of buttons. */
export function ReviewCard({ tone, actions = [], children }: ReviewCardProps): ReactNode {
  const { tones } = useTheme();
  const height = useSharedValue(0);
  const exitProgress = useSharedValue(0);
  const exitMotion = useAnimatedStyle(() => ({
    opacity: interpolate(exitProgress.get(), [0, 0.5, 1], [1, 0, 0]),
    marginBottom: interpolate(exitProgress.get(), [0, 0.5, 1], [0, 0, -height.get()]),
  }));

  async function runAfterExit(onPress: CardAction['onPress']): Promise<void> {
    exitProgress.set(withTiming(1, { duration: EXIT_MILLISECONDS }));
    await new Promise((resolve) => setTimeout(resolve, EXIT_MILLISECONDS));
    await onPress();
    exitProgress.set(withTiming(0, { duration: EXIT_MILLISECONDS }));
  }

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      style={[styles.slot, exitMotion]}
    >
      <Card style={styles.card}>
        <View style={[styles.statusEdge, { backgroundColor: tones[tone].accent }]} />
        {children}
        {actions.length > 0 && (
          <ActionRow
            actions={actions}
            onSelect={({ removesCard, onPress }) => (removesCard ? runAfterExit(onPress) : onPress())}
          />
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: SPACING.md },
  card: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingStart: SPACING.sm + STATUS_EDGE_WIDTH,
    paddingEnd: SPACING.sm,
  },
  statusEdge: { position: 'absolute', top: 0, bottom: 0, start: 0, width: STATUS_EDGE_WIDTH },
  actions: { alignItems: 'stretch', marginTop: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
