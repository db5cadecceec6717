/** Field limits. The server enforces the same values, and they bound the size of a storage shard. */
export const LIMITS = {
  saleAmount: 100_000_000,
  /** The largest value of NUMERIC(12,2): applies to every amount other than a sale's. */
  storedAmount: 999_999_999_999,
  nameLength: 80,
  /** NFKC can expand one character into several, so normalized text has its own limit. */
  normalizedTextLength: 1000,
  referenceLength: 100,
  noteLength: 500,
  payerTextLength: 500,
  fileNameLength: 255,
  headerSignatureLength: 500,
  reminderTemplateLength: 1000,
  reminderSaleCount: 100,
  bankAliasCount: 20,
  amountTolerance: 100_000,
  dateWindowDays: 90,
  minimumDate: '2000-01-01',
  maximumDate: '2099-12-31',
} as const;
