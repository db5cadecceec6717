import * as fc from 'fast-check';

import { createMetadata } from './changes';
import { Table } from './table';

const createRow = (id, key) => ({ ...createMetadata(String(id)), key });
const createTable = () => new Table<ReturnType<typeof createRow>, 'key'>({ key: (row) => row.key });
const KEYS = ['a', 'b', 'c'];
const LOADED_ROW_COUNT = 1200;

function loadTable() {
  const table = createTable();
  table.append(Array.from({ length: LOADED_ROW_COUNT }, (_, id) => createRow(id, KEYS[id % 3])));
  return table;
}

test('an appended row is found by its id', () => {
  expect(loadTable().get('700')).toEqual(createRow(700, 'b'));
});

test('a write replaces an appended row that is not indexed yet', () => {
  const table = loadTable();
  table.put(createRow(700, 'c'));
  expect(table.stored).toHaveLength(LOADED_ROW_COUNT);
});

test('writes between the slices of buildIndexes leave the index complete', async () => {
  const write = fc.tuple(fc.nat(LOADED_ROW_COUNT + 300), fc.constantFrom(...KEYS));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(write), { minLength: 3 }), async (writesBySlice) => {
      const table = loadTable();
      await table.buildIndexes(async () => {
        for (const [id, key] of writesBySlice.pop() ?? []) table.put(createRow(id, key));
      });
      for (const key of KEYS) {
        const expectedIds = table.list().flatMap((row) => (row.key === key ? row.id : []));
        expect(
          table
            .listBy('key', key)
            .map(({ id }) => id)
            .sort(),
        ).toEqual(expectedIds.sort());
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
