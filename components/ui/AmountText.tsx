import { memo, type ReactNode } from 'react';

import { formatInlineAmount } from '@/core/i18n/format';
import type { Agorot } from '@/domain/ledger/records';

import { AppText, type AppTextProps } from './AppText';

interface AmountTextProps extends Omit<AppTextProps, 'children'> {
  amount: Agorot;
}

/** An amount on one line. It shrinks to fit, because a cut-off figure would misstate money. */
export const AmountText = memo(function AmountText({ amount, ...props }: AmountTextProps): ReactNode {
  return (
    <AppText variant="rowTitle" weight="bold" numberOfLines={1} adjustsFontSizeToFit {...props}>
      {formatInlineAmount(amount)}
    </AppText>
  );
});
