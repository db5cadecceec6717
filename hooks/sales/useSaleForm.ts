import { useCallback, useState } from 'react';

import type { Sale } from '@/domain/ledger/records';
import {
  createSaleFormValues,
  toSaleFormValues,
  validateSaleForm,
  type SaleFormValidation,
  type SaleFormValues,
} from '@/domain/sales/saleForm';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

type FieldName = keyof SaleFormValues;

export interface SaleForm extends SaleFormValidation {
  values: SaleFormValues;
  updateValues: (changes: Partial<SaleFormValues>) => void;
  /** Call it on blur. */
  markVisited: (field: FieldName) => void;
  isDirty: boolean;
}

/** `0.` and `0.0` lead to `0.50` and `0.05`. */
const UNFINISHED_AMOUNT = /^[0٠]?[.,٫][0٠]?$/;

/**
 * The form holds only the fields that the merchant changed, so a sync that changes another field of
 * `sale` is not overwritten. `errors` holds the errors to show, and `input` is null on any error.
 */
export function useSaleForm(sale: Sale | undefined, customerId: string | undefined): SaleForm {
  const today = useToday();
  const [changes, setChanges] = useState<Partial<SaleFormValues>>({});
  const [visitedFields, setVisitedFields] = useState<ReadonlySet<FieldName>>(new Set());

  const { values, isDirty, validation } = useLedgerSelector(
    useCallback(
      (ledger) => {
        const initialValues = sale ? toSaleFormValues(sale) : createSaleFormValues(today, customerId);
        const currentValues = { ...initialValues, ...changes };
        const changedFields = Object.keys(changes) as FieldName[];
        return {
          values: currentValues,
          isDirty: changedFields.some((field) => currentValues[field] !== initialValues[field]),
          validation: validateSaleForm(ledger, currentValues, sale),
        };
      },
      [changes, customerId, sale, today],
    ),
  );

  // An error that typing passes through waits until the merchant has edited its field and left it.
  const isSettled = (field: FieldName): boolean => field in changes && visitedFields.has(field);
  const errors = { ...validation.errors };
  if (UNFINISHED_AMOUNT.test(values.amount) && !isSettled('amount')) delete errors.amount;
  if (errors.amount === 'empty' && !isSettled('amount') && !('name' in changes)) delete errors.amount;
  if (errors.name === 'empty' && !isSettled('name')) delete errors.name;
  if (errors.phone === 'invalid' && !isSettled('phone')) delete errors.phone;

  return {
    ...validation,
    errors,
    values,
    isDirty,
    updateValues: (newChanges) => setChanges((previous) => ({ ...previous, ...newChanges })),
    markVisited: (field) => setVisitedFields((previous) => new Set(previous).add(field)),
  };
}
