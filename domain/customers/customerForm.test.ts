import { buildCustomer, buildLedger } from '@/dev/testing/builders';

import { toCustomerFormValues, validateCustomerForm } from './customerForm';

const sami = buildCustomer('سامي', { phone: '+972599000001' });
const lina = buildCustomer('لينا');
const otherLina = buildCustomer('لينا');
const ledger = buildLedger({ customers: [sami, lina, otherLina] });

test('an untouched form keeps the name and the phone prefix', () => {
  expect(validateCustomerForm(ledger, sami, toCustomerFormValues(sami)).details).toEqual({
    name: sami.name,
    phone: sami.phone,
  });
});

test('an empty phone removes the number', () => {
  expect(validateCustomerForm(ledger, sami, { name: 'سامي', phone: '' }).details.phone).toBeNull();
});

test('reports both fields at once', () => {
  expect(validateCustomerForm(ledger, sami, { name: '', phone: '059' })).toEqual({
    details: null,
    nameError: 'empty',
    isPhoneInvalid: true,
  });
});

test('a rename to another customer is refused', () => {
  expect(validateCustomerForm(ledger, lina, { name: 'سامى', phone: '' })).toMatchObject({
    details: null,
    duplicate: sami,
  });
});

test('a rename to a namesake with another phone is accepted', () => {
  expect(validateCustomerForm(ledger, lina, { name: 'سامي', phone: '0599000002' }).details).not.toBeNull();
});

test('an existing namesake can be given a phone', () => {
  expect(validateCustomerForm(ledger, lina, { name: 'لينا', phone: '0599000002' }).details).not.toBeNull();
});
