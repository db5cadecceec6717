import { buildCustomer, buildLedger, buildPayment, buildSale } from '@/dev/testing/builders';
import { TEST_TODAY } from '@/dev/testing/testStore';

import { createSaleFormValues, toSaleFormValues, validateSaleForm } from './saleForm';

function validateValues(overrides, customers = []) {
  const values = { ...createSaleFormValues(TEST_TODAY), amount: '150', name: 'أحمد خليل', ...overrides };
  return validateSaleForm(buildLedger({ customers }), values);
}

test('an amount and a name make a Bank sale dated today', () => {
  expect(validateValues({}).input).toEqual({
    customer: { kind: 'new', name: 'أحمد خليل', phone: null },
    amount: 15_000,
    date: TEST_TODAY,
    method: 'Bank',
    isPaidNow: false,
    reference: null,
    note: null,
  });
});

test.each([
  ['amount', '0', 'not_positive'],
  ['amount', 'abc', 'not_a_number'],
  ['amount', '1000000.01', 'too_large'],
  ['name', '  ', 'empty'],
  ['name', 'م'.repeat(81), 'too_long'],
  ['phone', '0599', 'invalid'],
  ['reference', '1'.repeat(101), 'too_long'],
  ['note', 'م'.repeat(501), 'too_long'],
])('an invalid %s gives an error and no input (case %#)', (field, value, error) => {
  const { input, errors } = validateValues({ [field]: value });
  expect({ input, errors }).toEqual({ input: null, errors: { [field]: error } });
});

test('a Bank sale is never paid now', () => {
  expect(validateValues({ isPaidNow: true, method: 'Bank' }).input.isPaidNow).toBe(false);
});

describe('a typed name that is in the ledger', () => {
  const withoutPhone = buildCustomer('احمد خليل');
  const withPhone = buildCustomer('احمد خليل', { phone: '+970599000001' });
  const withOtherPhone = buildCustomer('احمد خليل', { phone: '+970599000002' });

  test('means that customer in any spelling', () => {
    expect(validateValues({}, [withPhone]).customer).toMatchObject({
      kind: 'existing',
      customerId: withPhone.id,
    });
  });

  test('means a new customer when the phones differ', () => {
    expect(validateValues({ phone: '0599000002' }, [withPhone]).customer).toMatchObject({ kind: 'new' });
  });

  test('passes on a typed phone when the customer has none', () => {
    expect(validateValues({ phone: '0599000002' }, [withoutPhone]).customer).toEqual({
      kind: 'existing',
      customerId: withoutPhone.id,
      phone: '+970599000002',
    });
  });

  test('needs a different phone when the merchant asked for a new customer', () => {
    expect(validateValues({ isNewCustomer: true }, [withPhone]).errors).toEqual({ phone: 'not_distinct' });
  });

  test('cannot make a new customer while its owner has no phone', () => {
    const { errors } = validateValues({ isNewCustomer: true, phone: '0599000002' }, [withoutPhone]);
    expect(errors).toEqual({ name: 'duplicate' });
  });

  test('is ambiguous when two customers have it', () => {
    expect(validateValues({}, [withPhone, withOtherPhone]).errors.name).toBe('ambiguous');
  });

  test('means the namesake who has the typed phone', () => {
    const { customer } = validateValues({ phone: '+972599000002' }, [
      withoutPhone,
      withPhone,
      withOtherPhone,
    ]);
    expect(customer).toEqual({ kind: 'existing', customerId: withOtherPhone.id, phone: null });
  });
});

describe('editing', () => {
  const customer = buildCustomer();
  const sale = buildSale(customer);

  function validateAmount(amount, paymentAmounts) {
    const payments = paymentAmounts.map((paymentAmount) => buildPayment(sale, { amount: paymentAmount }));
    const ledger = buildLedger({ customers: [customer], sales: [sale], payments });
    return validateSaleForm(ledger, { ...toSaleFormValues(sale), amount }, sale).errors.amount;
  }

  test('rejects an amount below the recorded payments', () => {
    expect(validateAmount('39.99', [4000])).toBe('below_payments');
  });

  test('accepts an amount equal to the recorded payments', () => {
    expect(validateAmount('40', [4000])).toBeUndefined();
  });

  test('accepts the unchanged amount when two phones recorded the same payment', () => {
    expect(validateAmount('100', [10_000, 10_000])).toBeUndefined();
  });
});
