import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { addMonths } from '@/domain/dates';
import type { CalendarMonth } from '@/domain/ledger/records';

import { AppText } from './AppText';
import { DIRECTIONAL_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactNode {
  return (
    <Row style={styles.row}>
      <IconButton
        icon={DIRECTIONAL_ICONS.previous}
        size={20}
        color="muted"
        label={t('common.dates.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="rowTitle" isCentered aria-live="polite" style={styles.month}>
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon={DIRECTIONAL_ICONS.next}
        size={20}
        color="muted"
        label={t('common.dates.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md },
  month: { flex: 1 },
});
