import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { review } from '@/core/i18n/ar/review';
import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { countDaysBetween } from '@/domain/dates';
import type { Agorot, BankLine, Sale } from '@/domain/ledger/records';
import type { MatchReason } from '@/domain/matching/reasons';

import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';

/** Reasons that indicate a wrong match. */
const NEGATIVE_REASONS: readonly MatchReason[] = [
  'different_name',
  'ambiguous_payer',
  'same_given_name',
  'recorded_payment',
];

/** Reasons whose tag states the difference between the amounts. */
const DIFFERENCE_REASONS: readonly MatchReason[] = ['within_tolerance', 'part_payment', 'overpayment'];

/** A backup can hold codes of a later release. */
function isKnownReason(reason: string): reason is MatchReason {
  return Object.hasOwn(review.reasons, reason);
}

interface ReasonTagsProps {
  reasons: readonly string[];
  line: BankLine;
  /** Oldest first. */
  sales: readonly Sale[];
  /** Without it, the tags that state a difference are left out. */
  differenceAmount?: Agorot;
}

export function ReasonTags({ reasons, line, sales, differenceAmount }: ReasonTagsProps): ReactNode {
  const dayCount = Math.max(0, countDaysBetween(sales[0]?.date ?? line.date, line.date));
  return reasons
    .filter(isKnownReason)
    .filter((reason) => differenceAmount !== undefined || !DIFFERENCE_REASONS.includes(reason))
    .map((reason) => (
      <Badge
        key={reason}
        tone={NEGATIVE_REASONS.includes(reason) ? 'danger' : 'info'}
        label={t(`review.reasons.${reason}`, {
          count: reason === 'late_payment' ? dayCount : sales.length,
          amount: formatInlineAmount(differenceAmount ?? 0),
        })}
      />
    ));
}

/** Wraps badges onto as many lines as they need. */
export function TagRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" style={styles.tags}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { flexWrap: 'wrap', paddingTop: SPACING.sm } });
