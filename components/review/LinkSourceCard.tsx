import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { LinkItem } from '@/domain/review/linkCandidates';
import { usePartyName } from '@/hooks/review/usePartyNames';
import { useToday } from '@/hooks/useToday';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { METHOD_ICONS } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { SectionTitle } from '../ui/SectionTitle';
import { Column, Row } from '../ui/Stack';
import { formatRecordCaption } from './recordTexts';

/** The sale or bank line that a manual link starts from, and the prompt for the list below it. */
export function LinkSourceCard({ item }: { item: LinkItem }): ReactNode {
  const today = useToday();
  const name = usePartyName(item.record);
  const isLine = item.kind === 'line';
  const description = isLine ? item.record.payerText : item.record.note;
  return (
    <Column gap="md" style={styles.header}>
      <Card style={styles.card}>
        <Row gap="md">
          <IconTile
            icon={isLine ? METHOD_ICONS.Bank : 'receipt-outline'}
            tone={isLine ? 'success' : 'info'}
          />
          <Column isFlexible>
            <AppText variant="rowTitle" numberOfLines={3}>
              {name}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatRecordCaption(item.record, today)}
            </AppText>
          </Column>
          <AmountText amount={item.openAmount} color={isLine ? 'success' : 'text'} />
        </Row>
        {description && description !== name ? (
          <AppText variant="caption" color="muted" selectable>
            {description}
          </AppText>
        ) : null}
      </Card>
      <SectionTitle title={t(isLine ? 'review.link.chooseSales' : 'review.link.chooseLines')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  card: { gap: SPACING.sm },
});
