import * as fc from 'fast-check';

import { buildBankLine, buildCustomer, buildLedger, buildPayerAlias } from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';

import { applyChanges } from '../ledger/ledger';
import { LIMITS } from '../ledger/limits';
import { updateSettings } from '../ledger/merchant';
import { formatPayerAlias, getLinePayer, listLineAliases } from './linePayer';

const PAYERS = [
  'أحمد سعيد حسن خليل',
  'هبة عمر علي منصور',
  'رامي فؤاد نبيل النابلسي',
  'ليلى كمال زياد عودة',
  'باسل جميل رائد الخطيب',
  'منى وليد طارق شاهين',
];
const CUSTOMERS = PAYERS.map((name) => buildCustomer(name.replace(/ .* /, ' ')));

function buildStatement(descriptions) {
  const bankLines = descriptions.map((description) => buildBankLine(description));
  return { ledger: buildLedger({ customers: CUSTOMERS, bankLines }), bankLines };
}

function readPayers(descriptions) {
  const { ledger, bankLines } = buildStatement(descriptions);
  return bankLines.map((line) => getLinePayer(ledger, line));
}

function readNames(descriptions) {
  return readPayers(descriptions).map((payer) => payer.displayText);
}

describe('the payer of a one-line statement', () => {
  test.each([
    ['حوالة من أحمد خليل', 'أحمد خليل'],
    ['حوالة من منصور خليل', 'منصور خليل'],
    ['حوالة فورية واردة رقم ٤٤١٢ بواسطة: عبد الله أبو زيد', 'عبد الله أبو زيد'],
    ['دفعة من سامي يوسف إلى أحمد خليل', 'سامي يوسف'],
    ['لصالح أحمد خليل من سامي يوسف', 'سامي يوسف'],
    ['قيد دائن - أحمد خليل - ملاحظات: هبة منصور', 'أحمد خليل'],
    ['تحويل من بنك القدس - أحمد خليل', 'أحمد خليل'],
    ['تحويل رامي النابلسي قمصان', 'رامي النابلسي'],
    ['إيداع نقدي أحمد خليل', 'أحمد خليل'],
    ['INWARD TRF B/O SAMI AL-MASRI REF88213', 'SAMI AL-MASRI'],
    ['Incoming transfer, details: AHMAD KHALIL', 'AHMAD KHALIL'],
    ['Credit-SAMI YOUSEF-99120', 'SAMI YOUSEF'],
    ['\u200fحوالة من\u200f بيان راتب الصراف', 'بيان راتب الصراف'],
  ])('is read from %s', (description, name) => {
    expect(readNames([description])).toEqual([name]);
  });

  test.each([
    'إيداع نقدي',
    'إيداع نقدي فرع رام الله',
    'ATM CASH DEPOSIT 4412 MAIN STREET',
    '4412',
    'حوالة إلى أحمد خليل',
    'حوالة من سامي',
  ])('is not learned from %s', (description) => {
    expect(readPayers([description])[0].key).toBeNull();
  });

  test('is the phone number if there is no name', () => {
    const payers = readPayers(['استلام حوالة من 00970599000001', 'اشعار لحظي ٠٥٩٩٠٠٠٠٠١']);

    expect(payers.map((payer) => payer.key)).toEqual(['0599000001', '0599000001']);
  });

  test('is not the business name', () => {
    const { ledger, bankLines } = buildStatement(['TX88/AHMAD KHALIL/SAMI YOUSEF']);
    applyChanges(ledger, updateSettings(ledger, { businessName: 'أحمد خليل' }, createTestContext()));

    expect(getLinePayer(ledger, bankLines[0]).displayText).toBe('SAMI YOUSEF');
  });

  test('is learned with both names if either could be the merchant', () => {
    expect(readPayers(['TX88/AHMAD KHALIL/SAMI YOUSEF'])[0].key).toBe('ahmad khalil sami yousef');
  });

  test('is learned with both names if the first could be a bank’s', () => {
    expect(readPayers(['من صندوق منصور: سامي الخطيب'])[0].key).toBe('صندوق منصور سامي الخطيب');
  });

  test('has a storable key, whatever the text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 100 }), (text) => {
        expect(readPayers([text])[0].key?.length ?? 0).toBeLessThanOrEqual(LIMITS.normalizedTextLength);
      }),
    );
  });

  test('has a storable key if normalization expands the text', () => {
    const { key } = readPayers([`من ${'ﷺ'.repeat(200)} ${'ﷺ'.repeat(200)}`])[0];

    expect(key).toHaveLength(LIMITS.normalizedTextLength);
  });
});

describe('wording that the statement teaches', () => {
  test.each([
    'اشعار اضافة لحظي {payer}',
    '{payer} قناة الويب',
    'من صندوق خليل منصور: {payer}',
    'مقبوضات {payer} 7731 مقبولة',
    '{payer} / سامي عادل ماهر يوسف',
    'أحمد عمر زياد خليل | {payer}',
    'اشعار {payer} لدى أحمد عمر زياد خليل',
  ])('is removed from %s', (template) => {
    expect(readNames(PAYERS.map((payer) => template.replace('{payer}', payer)))).toEqual(PAYERS);
  });

  test('does not include a given name that many payers share', () => {
    const names = PAYERS.map((payer) => payer.replace(/^\S+/, 'أحمد'));

    expect(readNames(names.map((name) => `اشعار لحظي ${name}`))).toEqual(names);
  });

  test.each([
    ['', 'a given name', (name) => `دعاء ${name}`],
    ['اشعار لحظي ', 'a given name', (name) => `دعاء ${name}`],
    ['', 'a family name', (name) => `${name.split(' ')[0]} خليل حلس`],
  ])('after %p does not include %s that a few payers share and no customer has', (wording, _, buildName) => {
    const relatives = CUSTOMERS.slice(0, 4).map(({ name }) => buildName(name));
    const others = PAYERS.flatMap((first) =>
      CUSTOMERS.map(({ name }) => `${first.split(' ')[0]} عمر ${name}`),
    );
    const descriptions = [...relatives, ...others].map((name) => wording + name);
    expect(readNames(descriptions).slice(0, 4)).toEqual(relatives);
  });

  test('does not include such a given name when wording follows the payer', () => {
    const relatives = CUSTOMERS.slice(0, 4).map(({ name }) => `دعاء ${name.replace(' ', ' عمر ')}`);
    const others = PAYERS.flatMap((first) => CUSTOMERS.map(({ name }) => `${first.split(' ')[0]} ${name}`));
    const descriptions = [...relatives, ...others].map((name) => `اشعار لحظي ${name} سند`);
    expect(readNames(descriptions).slice(0, 4)).toEqual(relatives);
  });

  test('does not include the given name of two sons in a two-line statement', () => {
    const names = ['زيد أحمد سعيد خليل', 'زيد باسل جميل الخطيب'];

    expect(readNames(names.map((name) => `حوالة من ${name}`))).toEqual(names);
  });

  test('does not include a family name that many payers share', () => {
    const names = PAYERS.map((payer) => payer.replace(/\S+$/, 'الخطيب'));

    expect(readNames(names.map((name) => `اشعار لحظي ${name}`))).toEqual(names);
  });

  test('does not include the name of a payer who sends most transfers', () => {
    const memos = ['قمصان', 'أحذية', 'توصيل', 'هدية', 'قسط', 'طرد'];
    const names = readNames([...memos.map((memo) => `تحويل ${PAYERS[0]} - ${memo}`), `تحويل ${PAYERS[1]}`]);

    expect(names).toEqual([...memos.map(() => PAYERS[0]), PAYERS[1]]);
  });

  test("includes the merchant's phone number", () => {
    const descriptions = [...PAYERS.map((payer) => `${payer} 0599000009`), 'حوالة 0599000009'];

    expect(readPayers(descriptions).at(-1).key).toBeNull();
  });

  test('serves a short statement of the next month', () => {
    const { ledger } = buildStatement(PAYERS.map((payer) => `اشعار لحظي ${payer}`));
    const line = buildBankLine('اشعار لحظي سامي يوسف', { date: '2026-04-02' });
    applyChanges(ledger, { bankLines: [line] });

    expect(getLinePayer(ledger, line).displayText).toBe('سامي يوسف');
  });
});

describe('aliases', () => {
  test.each([
    'تحويل من محفظة بال باي',
    'حوالة واردة من البنك الإسلامي الفلسطيني',
    'Transfer from Arab Islamic Bank',
    'حوالة واردة عبر نظام براق',
    'NOT PROVIDED',
  ])('are not learned from %p, which every payer shares', (description) => {
    expect(readPayers([description])[0].key).toBeNull();
  });

  test.each(['اشعار لحظي {payer}', 'سامي عادل ماهر يوسف | {payer}'])(
    'are still found once %s is known to be wording',
    (template) => {
      const [firstText, ...otherTexts] = PAYERS.map((payer) => template.replace('{payer}', payer));
      const { ledger, bankLines } = buildStatement([firstText]);
      const { key } = getLinePayer(ledger, bankLines[0]);
      const alias = buildPayerAlias(CUSTOMERS[0], key);

      applyChanges(ledger, {
        payerAliases: [alias],
        bankLines: otherTexts.map((text) => buildBankLine(text)),
      });

      expect(getLinePayer(ledger, bankLines[0]).key).not.toBe(key);
      expect(listLineAliases(ledger, bankLines[0])).toEqual([alias]);
    },
  );

  test('have one key for the spacings and cases of a name', () => {
    const payers = readPayers(['from SAMI AL-MASRI', 'Transfer 12 Sami Al Masri', 'by sami almasri']);

    expect(new Set(payers.map((payer) => payer.key)).size).toBe(1);
  });

  test.each([
    ['sami yousef', 'SAMI YOUSEF'],
    ['عبدالله ابوزيد', 'عبد الله ابو زيد'],
  ])('show %s as %s', (normalizedPayer, text) => {
    expect(formatPayerAlias({ normalizedPayer })).toBe(text);
  });
});
