import * as fc from 'fast-check';

import { LIMITS } from './ledger/limits';
import { formatAmount, formatAmountInput, formatDecimal, parseAmountInput } from './money';

const saleAmounts = fc.integer({ min: 1, max: LIMITS.saleAmount });

describe('formatAmount', () => {
  test.each([
    [0, '0.00'],
    [5, '0.05'],
    [99_999, '999.99'],
    [125_000, '1,250.00'],
    [100_000_000, '1,000,000.00'],
    [LIMITS.storedAmount, '9,999,999,999.99'],
    [-125_050, '-1,250.50'],
  ])('formats %d agorot as ₪ %s', (amount, expected) => {
    expect(formatAmount(amount)).toBe(`₪\u00a0${expected}`);
  });
});

describe('formatAmountInput', () => {
  test.each([
    [125_000, '1250'],
    [7550, '75.50'],
    [10_000, '100'],
  ])('formats %d agorot as %s', (amount, expected) => {
    expect(formatAmountInput(amount)).toBe(expected);
  });
});

describe('parseAmountInput', () => {
  test.each([
    ['150', 15_000],
    ['0.01', 1],
    ['.5', 50],
    ['12.', 1200],
    ['19.99', 1999],
    ['75,5', 7550],
    ['1,250', 125_000],
    ['1,250.75', 125_075],
    ['١٢٥٠٫٥', 125_050],
    ['١٬٢٥٠', 125_000],
    ['۱۵۰', 15_000],
    ['\u200f₪ 150 ', 15_000],
    ['1000000', LIMITS.saleAmount],
  ])('parses %j as %d agorot', (text, value) => {
    expect(parseAmountInput(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'empty'],
    [' ₪ ', 'empty'],
    ['abc', 'not_a_number'],
    ['.', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1.250', 'too_many_decimals'],
    ['0,500', 'too_many_decimals'],
    ['0', 'not_positive'],
    ['0.00', 'not_positive'],
    ['-5', 'not_positive'],
    ['1000000.01', 'too_large'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseAmountInput(text)).toEqual({ ok: false, error });
  });

  test('rejects digits that overflow a number as too_large', () => {
    expect(parseAmountInput('9'.repeat(100_000))).toEqual({ ok: false, error: 'too_large' });
  });

  test('accepts zero when minimum is 0', () => {
    expect(parseAmountInput('0', { minimum: 0 })).toEqual({ ok: true, value: 0 });
  });

  test('rejects an amount above maximum', () => {
    expect(parseAmountInput('50.01', { maximum: 5000 })).toEqual({ ok: false, error: 'too_large' });
  });

  test.each([formatAmount, formatAmountInput, formatDecimal])('inverts %p', (format) => {
    fc.assert(
      fc.property(saleAmounts, (value) => {
        expect(parseAmountInput(format(value))).toEqual({ ok: true, value });
      }),
    );
  });

  test('returns a valid sale amount or a named error for any text', () => {
    const numericText = fc.string({ unit: fc.constantFrom(...'0123456789٠٥٩.,٫٬-₪ e'), maxLength: 12 });
    fc.assert(
      fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
        const result = parseAmountInput(text);
        return result.ok
          ? Number.isInteger(result.value) && result.value >= 1 && result.value <= LIMITS.saleAmount
          : /^(empty|not_a_number|too_many_decimals|not_positive|too_large)$/.test(result.error);
      }),
      { numRuns: 2000 },
    );
  });
});
