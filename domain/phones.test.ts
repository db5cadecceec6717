import * as fc from 'fast-check';

import { canSwitchPhonePrefix, formatPhone, getNationalNumber, parsePhone, setPhonePrefix } from './phones';

describe('parsePhone', () => {
  test.each([
    ['0599000001', '+970599000001'],
    ['0569000001', '+970569000001'],
    ['599000001', '+970599000001'],
    ['٠٥٩٩٠٠٠٠٠١', '+970599000001'],
    ['(059) 900-0001', '+970599000001'],
    ['00970599000001', '+970599000001'],
    ['+970 0599000001', '+970599000001'],
    ['972599000001', '+972599000001'],
    ['0529000001', '+972529000001'],
    ['+970529000001', '+972529000001'],
    ['022900001', '+97022900001'],
    ['026200001', '+97226200001'],
  ])('parses %j as %s', (text, value) => {
    expect(parsePhone(text)).toEqual({ ok: true, value });
  });

  test.each(['\u2010', '\u2011', '\u2013', '\u2014', '\u2212'])(
    'parses a pasted contact number that has direction marks and the dash %j',
    (dash) => {
      const text = `\u202a+970\u00a059${dash}900${dash}0001\u202c`;
      expect(parsePhone(text)).toEqual({ ok: true, value: '+970599000001' });
    },
  );

  test.each(['', '  ', '-'])('rejects %j as empty', (text) => {
    expect(parsePhone(text)).toEqual({ ok: false, error: 'empty' });
  });

  test.each(['059900000', '05990000011', '99000001', '+962790000001', 'abc', '0599000001x'])(
    'rejects %j as invalid',
    (text) => {
      expect(parsePhone(text)).toEqual({ ok: false, error: 'invalid' });
    },
  );

  test('inverts formatPhone', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+(97[02]5[69]|9725[0-8])\d{7}$/), (value) => {
        expect(parsePhone(formatPhone(value))).toEqual({ ok: true, value });
      }),
    );
  });

  test('returns an E.164 number or a named error for any text', () => {
    const numericText = fc.stringMatching(/^(\+|00)?(97\d)?0?[0-9 ٥٩-]{7,11}$/);
    fc.assert(
      fc.property(fc.oneof(numericText, fc.string({ unit: 'binary' })), (text) => {
        const result = parsePhone(text);
        return result.ok ? /^\+97[02]\d{8,9}$/.test(result.value) : /^(empty|invalid)$/.test(result.error);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('setPhonePrefix', () => {
  test('switches a 059 number to +972', () => {
    expect(setPhonePrefix('+970599000001', '+972')).toBe('+972599000001');
  });

  test('keeps +972 on a number that does not exist under +970', () => {
    expect(setPhonePrefix('+972529000001', '+970')).toBe('+972529000001');
  });
});

test.each([
  ['+972569000001', true],
  ['+972549000001', false],
])('canSwitchPhonePrefix(%s) is %s', (phone, expected) => {
  expect(canSwitchPhonePrefix(phone)).toBe(expected);
});

test('getNationalNumber is the same under both prefixes', () => {
  expect(['+970599000001', '+972599000001'].map(getNationalNumber)).toEqual(['599000001', '599000001']);
});

test.each([
  ['+970599000001', '+970 59 900 0001'],
  ['+97022900001', '+970 2 290 0001'],
])('formatPhone formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
