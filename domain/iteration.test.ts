import { createTestContext } from '@/dev/testing/testStore';

import { sortYielding } from './iteration';

describe('sortYielding', () => {
  it('sorts a list that needs merging as the native sort does', async () => {
    const items = Array.from({ length: 9001 }, (_, index) => ({ index, value: (index * 7919) % 1000 }));
    const compare = (first, second) => first.value - second.value;

    expect(await sortYielding(items, compare, createTestContext())).toEqual([...items].sort(compare));
  });
});
