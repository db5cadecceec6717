import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { t } from '@/core/i18n/translate';
import { sumBy } from '@/domain/collections';
import type { PaymentMethod, SaleStatus } from '@/domain/ledger/records';

import { METHOD_OPTIONS } from './methodOptions';

const STATUSES: readonly SaleStatus[] = ['Open', 'Paid', 'Cancelled'];

interface FilterProps<Value> {
  /** Null lists every sale. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function StatusFilter({
  value,
  onChange,
  counts,
}: FilterProps<SaleStatus> & { counts: Record<SaleStatus, number> }): ReactNode {
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        count={sumBy(STATUSES, (status) => counts[status])}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`common.saleStatuses.${status}`)}
          count={counts[status]}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}

export function MethodFilter({ value, onChange }: FilterProps<PaymentMethod>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const allMethodsLabel = t('sales.list.allMethods');
  return (
    <>
      <Chip
        label={value ? t(`common.methods.${value}`) : allMethodsLabel}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.fields.method')}
          options={[{ value: null, label: allMethodsLabel, icon: 'apps-outline' }, ...METHOD_OPTIONS]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
