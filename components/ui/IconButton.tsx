import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET, type ForegroundColor } from '@/core/theme/tokens';
import { useSingleFlight, type PressHandler } from '@/hooks/useSingleFlight';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ForegroundColor;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { runHandler } = useSingleFlight(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={runHandler}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
