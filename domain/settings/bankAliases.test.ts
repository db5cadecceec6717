import { buildLedger } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';

import { identifyBank, listBankSpellings } from '../banks/recognizeBank';
import { applyChanges } from '../ledger/ledger';
import { addBankAlias, listOwnAliases, parseBankAlias, removeBankAlias } from './bankAliases';

test('an added alias is recognized as its bank', () => {
  const ledger = buildLedger(addBankAlias('ALDN', 'QDS', createTestContext()));
  expect(identifyBank('qds', listBankSpellings(ledger.bankAliases.list())).bankCode).toBe('ALDN');
});

test('another bank’s name cannot become an alias', () => {
  expect(parseBankAlias([], 'ALDN', 'bank of palestine')).toEqual({ ok: false, error: 'already_known' });
});

test('removing an alias keeps the bank’s other aliases', () => {
  const context = createTestContext();
  const ledger = buildLedger(addBankAlias('ALDN', 'QDS', context), addBankAlias('ALDN', 'QB', context));
  applyChanges(ledger, removeBankAlias(ledger, 'ALDN', 'QDS'));
  expect(listOwnAliases(ledger.bankAliases.list(), 'ALDN')).toEqual(['QB']);
});
