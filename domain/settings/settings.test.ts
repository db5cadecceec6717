import { buildLedger } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';

import { identifyBank, listBankSpellings } from '../banks/recognizeBank';
import { applyChanges } from '../ledger/ledger';
import { addBankAlias, listOwnAliases, parseBankAlias, removeBankAlias } from './bankAliases';
import { parseDateWindow, parseReminderTemplate, parseTolerance } from './settingsInput';

test.each([
  ['', 0],
  ['0', 0],
  ['٢٫٥', 250],
])('the tolerance %j is %i agorot', (text, value) => {
  expect(parseTolerance(text)).toEqual({ ok: true, value });
});

test('a tolerance above the limit is refused', () => {
  expect(parseTolerance('1000.01')).toEqual({ ok: false, error: 'too_large' });
});

test.each([
  ['0', 0],
  ['١٤', 14],
])('the date window %j is %i days', (text, value) => {
  expect(parseDateWindow(text)).toEqual({ ok: true, value });
});

test.each(['', '91', '-1', '1.5'])('the date window %j is refused', (text) => {
  expect(parseDateWindow(text).ok).toBe(false);
});

test.each(['عليك {amout}', 'عليك {amount', '{{name}}'])(
  'the template %j has an unknown placeholder',
  (text) => {
    expect(parseReminderTemplate(text)).toEqual({ ok: false, error: 'unknown_placeholder' });
  },
);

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
