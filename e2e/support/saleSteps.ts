import type { Phone } from './phone';

export async function saveSale(phone: Phone, amount: string, name: string) {
  await phone.tap('بيع جديد');
  await phone.getField('المبلغ').fill(amount);
  await phone.getField('الزبون').fill(name);
  await phone.tap('حفظ');
}
