import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING, type ForegroundColor } from '@/core/theme/tokens';
import { useSingleFlight, type PressHandler } from '@/hooks/useSingleFlight';

import { AppText } from './AppText';
import { DIRECTIONAL_ICONS, Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ForegroundColor;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Stacked and aligned to the end: typically an amount over a badge. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { runHandler } = useSingleFlight(onPress);
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name={DIRECTIONAL_ICONS.next} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={runHandler} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  trailing: { alignItems: 'flex-end' },
});
