import { hash } from 'node:crypto';

import { createMetadata } from '@/domain/ledger/changes';
import { deriveMatchId } from '@/domain/ledger/ids';
import { applyChanges, createLedger, type ChangeSet, type Ledger } from '@/domain/ledger/ledger';
import { updateSettings, type MerchantSettings } from '@/domain/ledger/merchant';
import type { BankLine, Customer, Match, PayerAlias, Payment, Sale } from '@/domain/ledger/records';
import { normalizeName } from '@/domain/names/normalizeName';

import { createTestContext, createTestId } from './testStore';

export function buildCustomer(name = 'أحمد خليل', overrides: Partial<Customer> = {}): Customer {
  return {
    ...createMetadata(createTestId()),
    name,
    normalizedName: normalizeName(name),
    phone: null,
    mergedIntoId: null,
    createdAt: 0,
    ...overrides,
  };
}

/** A ₪100 Bank sale on 3 March 2026. */
export function buildSale(customer: Customer, overrides: Partial<Sale> = {}): Sale {
  return {
    ...createMetadata(createTestId()),
    customerId: customer.id,
    amount: 10_000,
    currency: 'ILS',
    date: '2026-03-03',
    method: 'Bank',
    cancelled: false,
    reference: null,
    note: null,
    source: 'Manual',
    importBatchId: null,
    rowHash: null,
    createdAt: 0,
    ...overrides,
  };
}

/** A ₪100 transfer on 4 March 2026. */
export function buildBankLine(payerText = 'حوالة من احمد خليل', overrides: Partial<BankLine> = {}): BankLine {
  const id = createTestId();
  return {
    ...createMetadata(id),
    bankCode: 'PALS',
    bankName: null,
    date: '2026-03-04',
    payerText,
    normalizedPayer: normalizeName(payerText),
    amount: 10_000,
    reference: null,
    rowHash: hash('sha256', id),
    importBatchId: createTestId(),
    ignored: false,
    ...overrides,
  };
}

/** A confirmed automatic match that allocates as much as both sides hold. */
export function buildMatch(sale: Sale, line: BankLine, overrides: Partial<Match> = {}): Match {
  return {
    ...createMetadata(deriveMatchId(sale.id, line.id)),
    saleId: sale.id,
    bankLineId: line.id,
    score: 95,
    state: 'Confirmed',
    matchedBy: 'Auto',
    allocatedAmount: Math.min(sale.amount, line.amount),
    writeOffAmount: 0,
    reasons: [],
    createdAt: 0,
    ...overrides,
  };
}

/** A cash payment of the whole sale, on the sale's date. */
export function buildPayment(sale: Sale, overrides: Partial<Payment> = {}): Payment {
  return {
    ...createMetadata(createTestId()),
    saleId: sale.id,
    amount: sale.amount,
    date: sale.date,
    method: 'Cash',
    createdAt: 0,
    ...overrides,
  };
}

export function buildPayerAlias(customer: Customer, normalizedPayer: string): PayerAlias {
  return { ...createMetadata(createTestId()), customerId: customer.id, normalizedPayer };
}

/** A strong suggestion, unless `overrides` gives other reasons. */
export function buildSuggestedMatch(sale: Sale, line: BankLine, overrides: Partial<Match> = {}): Match {
  return buildMatch(sale, line, {
    state: 'Suggested',
    score: 80,
    reasons: ['latin_spelling', 'same_amount'],
    ...overrides,
  });
}

export function buildSettings(settings: Partial<MerchantSettings>): ChangeSet {
  return updateSettings(createLedger(), settings, createTestContext());
}

export function buildLedger(...changeSets: ChangeSet[]): Ledger {
  const ledger = createLedger();
  for (const changes of changeSets) applyChanges(ledger, changes);
  return ledger;
}
