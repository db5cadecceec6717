import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/core/theme/createStyles';
import { RADII, SPACING } from '@/core/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

/** A flat, bordered, padded surface. */
export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows, with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like one `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.md },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.border },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderStartWidth: 1,
    borderEndWidth: 1,
    overflow: 'hidden',
  },
  firstItem: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  lastItem: { borderBottomWidth: 1, borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
}));
