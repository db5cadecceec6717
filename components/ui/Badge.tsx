import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFillStyles } from '@/core/theme/colorStyles';
import { RADII, SPACING, type Tone } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'info', icon }: BadgeProps): ReactNode {
  const fillStyles = useFillStyles();
  return (
    <View style={[styles.badge, fillStyles[tone]]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
