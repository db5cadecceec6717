import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/ThemeProvider';
import { RADII, SPACING, type TextVariant, type Tone } from '@/core/theme/tokens';
import { RESULTS_TABS, type Results, type ResultsTab } from '@/domain/review/results';
import { formatCount } from '@/domain/text';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const TAB_TONES: Record<ResultsTab, Tone> = {
  matched: 'success',
  suggested: 'warning',
  unmatchedSales: 'info',
  unmatchedLines: 'danger',
};

/** The largest size at which `count` fits a tile of a 320-point screen. */
function getCountVariant(count: number): TextVariant {
  if (count < 1000) return 'figure';
  return count < 10_000 ? 'heading' : 'rowTitle';
}

interface CountTilesProps {
  results: Results;
  selectedTab: ResultsTab;
  onSelect: (tab: ResultsTab) => void;
}

/** The four tabs of Results, each with its count. */
export function CountTiles({ results, selectedTab, onSelect }: CountTilesProps): ReactNode {
  const { tones } = useTheme();
  const largestCount = Math.max(...RESULTS_TABS.map((tab) => results[tab].length));
  return (
    <Row role="tablist" style={styles.row}>
      {RESULTS_TABS.map((tab) => {
        const tone = TAB_TONES[tab];
        const { fill, text } = tones[tone];
        const count = results[tab].length;
        const label = t(`review.results.tabs.${tab}`);
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={`${label} ${formatCount(count)}`}
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={[
              styles.tile,
              label.includes(' ') && styles.wideTile,
              { backgroundColor: fill, borderColor: tab === selectedTab ? text : fill },
            ]}
          >
            <AppText
              variant={getCountVariant(largestCount)}
              weight="bold"
              color={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.count}
            >
              {formatCount(count)}
            </AppText>
            <AppText variant="badge" color={tone} isCentered style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', gap: 6, marginBottom: SPACING.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  /** Keeps a label of two words on one line on a 320-point screen. */
  wideTile: { flex: 1.2 },
  count: { lineHeight: 30 },
  label: { lineHeight: 18 },
});
