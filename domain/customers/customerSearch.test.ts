import { buildCustomer, buildLedger } from '@/dev/testing/builders';

import { searchCustomers } from './customerSearch';

const ahmad = buildCustomer('أحمد خليل', { phone: '+970599123456' });
const ledger = buildLedger({
  customers: [
    buildCustomer('أبو أحمد'),
    ahmad,
    buildCustomer('عبد الرحمن سلامة', { phone: '+972527000972' }),
    buildCustomer('Sami 24'),
    buildCustomer('احمد خليل', { mergedIntoId: ahmad.id }),
  ],
});

function searchNames(query: string) {
  return searchCustomers(ledger, query).map(({ name }) => name);
}

test('lists names that start with the query before names that contain it', () => {
  expect(searchNames('احمد')).toEqual(['أحمد خليل', 'أبو أحمد']);
});

test.each(['عبدالرحمن', 'عبد ا', 'عبد الر', 'سلامه عبد'])(
  '%s finds another spelling or word order',
  (query) => {
    expect(searchNames(query)).toEqual(['عبد الرحمن سلامة']);
  },
);

test.each(['0599', '٠٥٩٩', '123456', '+970 59 912', '+972599', '00970599', '970599123456', '059-912-3456'])(
  '%s finds a phone number',
  (query) => {
    expect(searchNames(query)).toEqual(['أحمد خليل']);
  },
);

test('972 inside a number is not taken for a country code', () => {
  expect(searchNames('972')).toEqual(['عبد الرحمن سلامة']);
});

test('digits also match a name', () => {
  expect(searchNames('24')).toEqual(['Sami 24']);
});

test('an empty query lists every customer who was not merged away', () => {
  expect(searchNames(' ')).toHaveLength(4);
});
