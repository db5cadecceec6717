import type { Yielder } from '@/domain/import/slices';

const POLYNOMIAL = 0xedb88320;
const SLICE_LENGTH = 65_536;

function shiftBits(value: number, bitCount: number): number {
  let crc = value;
  for (let bit = 0; bit < bitCount; bit++) crc = crc & 1 ? (crc >>> 1) ^ POLYNOMIAL : crc >>> 1;
  return crc;
}

/** What each value of the `width` bits at `bitOffset` contributes after a whole 32-bit word is shifted out. */
function buildTable(bitOffset: number, width: number): Int32Array {
  const table = new Int32Array(1 << width);
  for (let bit = 0; bit < width; bit++) {
    const bitValue = 1 << bit;
    const contribution = shiftBits(bitValue << bitOffset, 32);
    for (let lower = 0; lower < bitValue; lower++) table[bitValue + lower] = table[lower]! ^ contribution;
  }
  return table;
}

let tables: [low: Int32Array, high: Int32Array] | undefined;

/** ZIP's CRC-32. It takes four bytes a step, which without a JIT is three times as fast as fflate's. */
export async function computeCrc32(bytes: Uint8Array, { yieldThread }: Yielder): Promise<number> {
  const [low, high] = (tables ??= [buildTable(0, 16), buildTable(16, 16)]);
  const wordBytes = bytes.length - (bytes.length % 4);
  let crc = -1;
  for (let start = 0; start < wordBytes; start += SLICE_LENGTH) {
    await yieldThread();
    // The copy is aligned to four bytes. Every phone is little-endian.
    const words = new Int32Array(
      new Uint8Array(bytes.subarray(start, Math.min(start + SLICE_LENGTH, wordBytes))).buffer,
    );
    for (let index = 0, count = words.length; index < count; index++) {
      crc ^= words[index]!;
      crc = low[crc & 0xffff]! ^ high[crc >>> 16]!;
    }
  }
  for (const byte of bytes.subarray(wordBytes)) crc = shiftBits(crc ^ byte, 8);
  return ~crc >>> 0;
}
