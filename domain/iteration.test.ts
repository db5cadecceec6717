import { createTestContext } from '@/dev/testing/testStore';

import { forEachYielding, sortYielding } from './iteration';

describe('sortYielding', () => {
  test('sorts a list that needs merging as the native sort does', async () => {
    const items = Array.from({ length: 9001 }, (_, index) => ({ index, value: (index * 7919) % 1000 }));
    const compare = (first, second) => first.value - second.value;

    expect(await sortYielding(items, compare, createTestContext())).toEqual([...items].sort(compare));
  });
});

describe('forEachYielding', () => {
  test('visits each item with its index, across batches', async () => {
    const items = Array.from({ length: 100 }, (_, index) => `item ${index}`);
    const visits = [];

    await forEachYielding(items, createTestContext(), (item, index) => visits.push([index, item]));

    expect(visits).toEqual([...items.entries()]);
  });

  test('visits an item that is appended during the iteration', async () => {
    const items = ['first'];
    const visits = [];

    await forEachYielding(items, createTestContext(), (item) => {
      visits.push(item);
      if (item === 'first') items.push('appended');
    });

    expect(visits).toEqual(['first', 'appended']);
  });

  test('yields the thread before each batch', async () => {
    const yieldThread = jest.fn(async () => {});

    await forEachYielding(Array(33).fill(0), { yieldThread }, () => {});

    expect(yieldThread).toHaveBeenCalledTimes(2);
  });
});
