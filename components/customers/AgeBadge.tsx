import type { ReactNode } from 'react';

import { AGE_BAND_TONES } from '@/components/sales/tones';
import { Badge } from '@/components/ui/Badge';
import { t } from '@/core/i18n/translate';
import type { Tone } from '@/core/theme/tokens';
import type { CalendarDate } from '@/domain/ledger/records';
import { getAgeBand, getAgeInDays } from '@/domain/sales/ageBands';

interface AgeBadgeProps {
  oldestOpenDate: CalendarDate | null;
  today: CalendarDate;
}

/** How long a customer's oldest Open sale has waited, in words and as a colour. */
export function describeDebtAge({ oldestOpenDate, today }: AgeBadgeProps): { label: string; tone: Tone } {
  if (!oldestOpenDate) return { label: t('customers.settled'), tone: 'success' };
  const days = getAgeInDays(oldestOpenDate, today);
  return { label: t('common.counts.daysAgo', { count: days }), tone: AGE_BAND_TONES[getAgeBand(days)] };
}

export function AgeBadge(props: AgeBadgeProps): ReactNode {
  return <Badge {...describeDebtAge(props)} />;
}
