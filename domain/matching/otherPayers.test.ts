import { buildBankLine, buildCustomer, buildSale } from '@/dev/testing/builders';
import { listMatchesAfterRun } from '@/dev/testing/matchingScenario';

import { isStrongSuggestion } from './reasons';

/** Whether the customer's sale would be settled by a run, or by "confirm all". */
async function isSettledWithoutReview(customerName, description) {
  const customer = buildCustomer(customerName);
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
