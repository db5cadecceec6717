import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '@/core/theme/createStyles';
import { RADII, SPACING, TOUCH_TARGET } from '@/core/theme/tokens';
import { formatCount } from '@/domain/text';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  count?: number;
  trailingIcon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, count, trailingIcon, isSelected = false, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const text = count === undefined ? label : `${label} ${formatCount(count)}`;
  return (
    <Touchable aria-label={text} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color}>
          {text}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. Its parent has the page's side padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
