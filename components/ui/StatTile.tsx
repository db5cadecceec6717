import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  figure: string;
  /** Replaces the figure's default font size. */
  fontSize?: number;
  caption: string;
  onPress?: () => void;
}

/** A labelled figure over a caption. Tiles in one `Row` have equal widths and heights. */
export function StatTile({
  icon,
  tone,
  label,
  figure,
  fontSize,
  caption,
  onPress,
}: StatTileProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={`${label}: ${figure}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.tile}
    >
      <Row style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={30} />
        <AppText variant="label" color="muted" style={styles.label}>
          {label}
        </AppText>
      </Row>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit style={fontSize ? { fontSize } : null}>
        {figure}
      </AppText>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch' },
  heading: { flexGrow: 1, marginBottom: SPACING.xs },
  label: { flexShrink: 1 },
});
