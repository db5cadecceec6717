import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';
import {
  CONTROL_HEIGHT,
  getForegroundColor,
  RADII,
  SPACING,
  TOUCH_TARGET,
  type ForegroundColor,
  type Theme,
  type Tone,
} from '@/core/theme/tokens';
import { useSingleFlight, type PressHandler } from '@/hooks/useSingleFlight';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'text';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button ignores presses. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonAppearance {
  surface: ViewStyle;
  labelColor: ForegroundColor;
  iconColor: ForegroundColor;
}

function getAppearance(theme: Theme, variant: ButtonVariant, tone: Tone): ButtonAppearance {
  const accent = tone === 'info' ? 'primary' : tone;
  switch (variant) {
    case 'filled':
      return {
        surface: { backgroundColor: getForegroundColor(theme, accent) },
        labelColor: 'onPrimary',
        iconColor: 'onPrimary',
      };
    case 'tinted':
      return { surface: { backgroundColor: theme.tones[tone].fill }, labelColor: tone, iconColor: tone };
    case 'outlined':
      return {
        surface: { backgroundColor: theme.colors.card, borderColor: theme.colors.border, borderWidth: 1 },
        labelColor: tone === 'info' ? 'text' : tone,
        iconColor: accent,
      };
    case 'text':
      return { surface: {}, labelColor: accent, iconColor: accent };
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'info',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { runHandler, isRunning } = useSingleFlight(onPress);
  const { surface, labelColor, iconColor } = isDisabled
    ? getAppearance(theme, variant === 'filled' ? 'tinted' : variant, 'neutral')
    : getAppearance(theme, variant, tone);

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isRunning || isLoading}
      disabled={isDisabled || isLoading}
      onPress={runHandler}
      style={[styles.button, isCompact && styles.compact, surface, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={getForegroundColor(theme, iconColor)} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={iconColor} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'rowTitle'}
        weight="semibold"
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  compact: { minHeight: TOUCH_TARGET, gap: SPACING.xs, borderRadius: RADII.input },
  label: { flexShrink: 1 },
});
