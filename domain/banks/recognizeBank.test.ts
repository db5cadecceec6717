import { createMetadata } from '../ledger/changes';
import { getBankName, listBanks } from './banks';
import { identifyBank, listBankSpellings, recognizeTitleBank } from './recognizeBank';

const spellings = listBankSpellings([]);

test('recognizes every built-in spelling as its own bank', () => {
  for (const { code, name, aliases } of listBanks()) {
    for (const spelling of [name, ...aliases]) expect(identifyBank(spelling, spellings).bankCode).toBe(code);
  }
});

test.each([
  ['البنك الاسلامى العربى - فرع القدس', 'AISB'],
  ['BANK OF PALESTINE P.L.C', 'PALS'],
  ['Al-Quds Bank', 'ALDN'],
  ['القدس', 'ALDN'],
  ['pibc', 'PIBC'],
])('identifies %p as %s', (name, bankCode) => {
  expect(identifyBank(name, spellings)).toEqual({ bankCode, bankName: null });
});

test('keeps an unknown name as typed, marked Other', () => {
  expect(identifyBank(' بنك الريف ', spellings)).toEqual({ bankCode: 'Other', bankName: 'بنك الريف' });
});

test("recognizes the merchant's own alias", () => {
  const ownSpellings = listBankSpellings([
    { ...createMetadata('1'), bankCode: 'TNBC', aliases: ['حسابي الثاني'] },
  ]);
  expect(identifyBank('حسابي الثاني', ownSpellings).bankCode).toBe('TNBC');
});

test("prefers a title's IBAN to a bank's name", () => {
  const titles = ['محوّل من البنك العربي', 'IBAN: PS00 TNBC 0000 0000 0000 0000 0000 0'];
  expect(recognizeTitleBank(titles, spellings)?.bankCode).toBe('TNBC');
});

test('keeps the name of an unknown bank in a title', () => {
  expect(recognizeTitleBank(['بنك الريف - كشف حساب'], spellings)).toEqual({
    bankCode: 'Other',
    bankName: 'بنك الريف',
  });
});

test('finds no bank in a general title', () => {
  expect(recognizeTitleBank(['Bank Statement', 'كشف حساب شركة القدس'], spellings)).toBeNull();
});

test.each([
  [{ bankCode: 'PALS', bankName: null }, 'بنك فلسطين'],
  [{ bankCode: 'Other', bankName: 'بنك الريف' }, 'بنك الريف'],
  [{ bankCode: null, bankName: null }, null],
])('names the bank of %j', (record, expected) => {
  expect(getBankName(record)).toBe(expected);
});
