import { buildBankLine, buildCustomer, buildSale } from '@/dev/testing/builders';
import { listMatchesAfterRun } from '@/dev/testing/matchingScenario';

import { isStrongSuggestion } from './reasons';

/** Whether the customer's sale would be settled by a run, or by "confirm all". */
async function isSettledWithoutReview(customerName, description) {
  const customer = buildCustomer(customerName, { phone: '+970599000001' });
  const matches = await listMatchesAfterRun({
    customers: [customer, buildCustomer('هبة منصور')],
    sales: [buildSale(customer)],
    bankLines: [buildBankLine(description)],
  });
  return matches.some((match) => match.state === 'Confirmed' || isStrongSuggestion(match));
}

test.each([
  ['أحمد خليل', 'حوالة من سامي يوسف - أحمد خليل'],
  ['أحمد خليل', 'سامي النجار - أحمد خليل'],
  ['أحمد خليل', 'حوالة الى حساب أحمد خليل من سامي النجار'],
  ['سامي النجار', 'حوالة من "محمد أمين" سامي النجار'],
  ['سامي النجار', 'حوالة من رامي\nسامي النجار'],
  ['سامي النجار', 'هبة / سامي النجار'],
  ['Ahmad Khalil', 'FROM RAMI S/O AHMAD KHALIL'],
  ['سامي النجار', 'حوالة من أحمد العبد سامي النجار'],
  ['نور النجار', 'حوالة من نور الهدى النجار'],
  ['محمد من طرف المصري', 'حوالة من محمد المصري'],
  ['محمد جار أبو سالم', 'حوالة من محمد أبو سالم'],
])('leaves %p to the merchant when the line says %p', async (customerName, description) => {
  expect(await isSettledWithoutReview(customerName, description)).toBe(false);
});

test.each([
  ['أحمد خليل', 'حوالة من البنك الإسلامي العربي - أحمد خليل'],
  ['أحمد خليل', 'حوالة من بنك فلسطين - أحمد خليل'],
  ['أحمد خليل', 'حوالة من أحمد خليل - سامي النجار'],
  ['أحمد النجار', 'حوالة من أحمد العبد سامي النجار'],
  ['نور الهدى النجار', 'حوالة من نورالهدى سامي حسن النجار'],
  ['نور الهدى النجار', 'FROM NOOR AL HUDA ALNAJJAR'],
  ['محمد النجار من طرف المصري', 'حوالة من محمد النجار'],
])('still identifies %p in %p', async (customerName, description) => {
  expect(await isSettledWithoutReview(customerName, description)).toBe(true);
});

describe('a full stop', () => {
  test.each([
    ['Ahmad Khalil', 'Mohd. Ahmad Khalil'],
    ['Ahmad Khalil', 'TRF MOHD.AHMAD KHALIL'],
    ['Ahmad Khalil', 'Abdelr. Ahmad Khalil'],
    ['Ahmad Khalil', 'RAMI MOHD. AHMAD KHALIL'],
    ['أحمد خليل', 'حوالة مح. أحمد خليل'],
  ])('does not identify %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(false);
  });

  test.each([
    ['Ahmad Khalil', 'Mr. Ahmad Khalil'],
    ['Ahmad Khalil', 'TRF. AHMAD KHALIL'],
    ['Ahmad Khalil', 'From Ahmad Khalil. Thanks'],
    ['Ahmad Khalil', 'From Ahmad Mohd. Khalil'],
    ['أحمد خليل', 'حوالة من أحمد خليل. شكرا'],
  ])('identifies %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(true);
  });
});

describe('letters that touch digits', () => {
  test.each([
    ['Ahmad Khalil', 'FT2291RAMI AHMAD KHALIL'],
    ['Ahmad Khalil', 'RAMI2291 AHMAD KHALIL'],
    ['Ahmad Khalil', '2291RAMI AHMAD KHALIL'],
    ['Ahmad Khalil', 'FROM REF2291RAMI AHMAD KHALIL'],
    ['أحمد خليل', 'حوالة رامي2291 أحمد خليل'],
    ['أحمد خليل', 'حوالة رامي٢٢٩١أحمد خليل'],
    ['أحمد خليل', 'حوالة FT2291رامي أحمد خليل'],
  ])('does not identify %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(false);
  });

  test.each([
    ['Ahmad Khalil', 'REF2291 AHMAD KHALIL'],
    ['Ahmad Khalil', 'FT2291XKQ AHMAD KHALIL'],
    ['Ahmad Khalil', 'FT2291AXE AHMAD SAID HASAN KHALIL'],
    ['أحمد خليل', 'FT2291AXE أحمد خليل'],
    ['أحمد خليل', 'حوالة رقم2291 أحمد خليل'],
  ])('identifies %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(true);
  });
});

describe('a compound family name', () => {
  test.each([
    ['أحمد علي', 'حوالة من أحمد سعيد الشيخ علي'],
    ['أحمد حسن', 'حوالة من أحمد سعيد الحاج حسن'],
    ['أحمد حسن', 'حوالة من أحمد بني حسن'],
    ['أحمد عمر', 'حوالة من أحمد سعيد السيد عمر'],
    ['أحمد الشيخ', 'حوالة من أحمد سعيد حسن الشيخ علي'],
    ['أحمد الشيخ علي', 'حوالة من أحمد سعيد الشيخ'],
    ['Ahmad Ali', 'FROM AHMAD SAID SHEIKH ALI'],
  ])('does not identify %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(false);
  });

  test.each([
    ['أحمد الشيخ علي', 'حوالة من أحمد سعيد حسن الشيخ علي'],
    ['أحمد الحاج حسن', 'FROM AHMAD SAID AL HAJ HASAN'],
    ['أحمد الشيخ', 'حوالة من أحمد سعيد حسن الشيخ'],
    ['أحمد السيد عمر', 'حوالة من أحمد سعيد السيد عمر'],
    ['أحمد خليل', 'حوالة من الحاج أحمد خليل'],
  ])('identifies %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(true);
  });
});

describe('a returned transfer', () => {
  test.each([
    ['أحمد خليل', 'حوالة مرتجعة - أحمد خليل'],
    ['أحمد خليل', 'عكس قيد حوالة صادرة أحمد خليل'],
    ['أحمد خليل', 'إرجاع حوالة من أحمد خليل'],
    ['أحمد خليل', 'استرداد دفعة 0599000001'],
    ['Ahmad Khalil', 'RETURNED TRANSFER AHMAD KHALIL'],
    ['Ahmad Khalil', 'AHMAD KHALIL - REVERSAL'],
  ])('does not identify %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(false);
  });

  test.each([['أحمد خليل', 'حوالة صادرة من أحمد خليل']])(
    'identifies %p in %p',
    async (customerName, description) => {
      expect(await isSettledWithoutReview(customerName, description)).toBe(true);
    },
  );
});

describe('a phone number', () => {
  test.each([
    ['أحمد خليل', 'حوالة إلى 0599000001'],
    ['أحمد خليل', 'حوالة إلى محفظة رقم: 0599000001'],
    ['أحمد خليل', 'حوالة إلى سامي يوسف 0599000001'],
    ['أحمد خليل', 'Transfer from 0599000002 to +970599000001'],
    ['أحمد خليل', 'TRF/TO/0599000001'],
    ['أحمد خليل', 'حوالة من حساب رقم 0599000001'],
    ['أحمد خليل', 'TRF A/C 0599000001'],
  ])('does not identify %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(false);
  });

  test.each([
    ['أحمد خليل', 'حوالة من 0599000001 إلى 0599000002'],
    ['أحمد خليل', 'حوالة إلى حسابكم من محفظة 0599000001'],
    ['أحمد خليل', 'حوالة إلى سامي يوسف - 0599000001'],
    ['أحمد خليل', 'Pay to friend from 0599000001'],
  ])('identifies %p in %p', async (customerName, description) => {
    expect(await isSettledWithoutReview(customerName, description)).toBe(true);
  });
});

describe('a comma', () => {
  test('does not make the father’s name the family name', async () => {
    expect(await isSettledWithoutReview('Ahmad Said', 'ALNAJJAR, AHMAD SAID')).toBe(false);
  });

  test('after an unknown word leaves a full name certain', async () => {
    expect(await isSettledWithoutReview('Ahmad Khalil', 'THANKS, AHMAD KHALIL')).toBe(true);
  });
});
