import { createMetadata, type ActionContext } from './changes';
import type { ChangeSet, Ledger } from './ledger';
import { MERCHANT_RECORD_ID, type Merchant } from './records';

export type MerchantSettings = Pick<
  Merchant,
  'businessName' | 'phone' | 'reminderTemplate' | 'amountTolerance' | 'dateWindowDays'
>;

const DEFAULT_SETTINGS: MerchantSettings = {
  businessName: null,
  phone: null,
  reminderTemplate: null,
  amountTolerance: 0,
  dateWindowDays: 7,
};

/** The record exists only after the first change, so a new phone never overwrites a backup's settings. */
export function getSettings(ledger: Ledger): MerchantSettings {
  return ledger.merchants.get(MERCHANT_RECORD_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(
  ledger: Ledger,
  settings: Partial<MerchantSettings>,
  context: ActionContext,
): ChangeSet {
  const merchant = ledger.merchants.get(MERCHANT_RECORD_ID) ?? {
    ...createMetadata(MERCHANT_RECORD_ID),
    ...DEFAULT_SETTINGS,
    createdAt: context.now,
  };
  return { merchants: [{ ...merchant, ...settings }] };
}
