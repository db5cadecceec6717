import { buildCustomer, buildSale } from '@/dev/testing/builders';

import { allocateAmount } from './allocation';

const customer = buildCustomer();
const DEBTS = [
  { sale: buildSale(customer, { date: '2026-03-05' }), remainingAmount: 5000 },
  { sale: buildSale(customer, { date: '2026-03-01' }), remainingAmount: 10_000 },
];

describe('allocateAmount', () => {
  test.each([
    [
      'settles both sales with their sum',
      15_000,
      [
        [10_000, 0],
        [5000, 0],
      ],
    ],
    [
      'leaves an excess unallocated',
      20_000,
      [
        [10_000, 0],
        [5000, 0],
      ],
    ],
    [
      'writes off a shortfall within the tolerance',
      14_800,
      [
        [10_000, 0],
        [4800, 200],
      ],
    ],
    [
      'pays the oldest sale first with a larger shortfall',
      14_799,
      [
        [10_000, 0],
        [4799, 0],
      ],
    ],
    ['leaves out a sale that receives nothing', 6000, [[6000, 0]]],
    ['allocates nothing from an empty transfer', 0, []],
  ])('%s', (_, amount, expected) => {
    const allocations = allocateAmount(amount, DEBTS, 200);

    expect(
      allocations.map(({ allocatedAmount, writeOffAmount }) => [allocatedAmount, writeOffAmount]),
    ).toEqual(expected);
  });
});
