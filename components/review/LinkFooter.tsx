import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { LinkPreview } from '@/domain/review/linkSelection';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';

interface LinkFooterProps {
  preview: LinkPreview;
  selectedCount: number;
  onSubmit: () => Promise<void>;
}

/** The running sum, what linking would leave over, and the button that links. */
export function LinkFooter({ preview, selectedCount, onSubmit }: LinkFooterProps): ReactNode {
  const { selectedAmount, sourceAmount, outcome, differenceAmount, unusedIds } = preview;
  const linkedCount = selectedCount - unusedIds.length;
  const isSettled = outcome === 'exact' || outcome === 'writeOff';
  return (
    <Row gap="md">
      <Column isFlexible accessible aria-live="polite">
        <AppText variant="rowTitle">
          {t('review.link.sum', {
            selected: formatInlineAmount(selectedAmount),
            total: formatInlineAmount(sourceAmount),
          })}
        </AppText>
        {selectedCount === 0 ? (
          <AppText variant="caption" color="muted">
            {t('review.link.nothingSelected')}
          </AppText>
        ) : (
          <AppText variant="label" color={isSettled ? 'success' : 'warning'}>
            {t(`review.link.outcomes.${outcome}`, { amount: formatInlineAmount(differenceAmount) })}
          </AppText>
        )}
      </Column>
      <Button
        label={
          linkedCount > 1 ? t('review.link.submitCount', { count: linkedCount }) : t('review.link.submit')
        }
        icon="link-outline"
        isDisabled={linkedCount === 0}
        onPress={onSubmit}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 104 } });
