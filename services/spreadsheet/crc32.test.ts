import { gzipSync } from 'node:zlib';

import { computeCrc32 } from './crc32';

test.each([0, 1, 4, 7, 65_536, 150_001])("equals zlib's checksum for %i unaligned bytes", async (length) => {
  const bytes = Uint8Array.from({ length: length + 1 }, (_, index) => index * 37 + (index >> 8)).subarray(1);
  const gzip = gzipSync(bytes);
  expect(await computeCrc32(bytes, { yieldThread: async () => {} })).toBe(gzip.readUInt32LE(gzip.length - 8));
});
