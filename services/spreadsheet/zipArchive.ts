import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { sumBy } from '@/domain/collections';
import type { Yielder } from '@/domain/iteration';

// fflate inflates. Its own archive functions are not used, because they verify no checksum.

export interface ZipEntry {
  /** As the archive has it, undecoded. */
  name: Uint8Array;
  isEncrypted: boolean;
  isDeflated: boolean;
  checksum: number;
  /** As the archive declares it. `extractEntry` verifies it. */
  size: number;
  compressedData: Uint8Array;
}

const END_SIGNATURE = 0x06054b50;
const DIRECTORY_SIGNATURE = 0x02014b50;
const LOCAL_SIGNATURE = 0x04034b50;
const END_LENGTH = 22;
const DIRECTORY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const MAXIMUM_COMMENT_LENGTH = 0xffff;
/** A size or an offset with this value is in the entry's Zip64 field. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
/** Spreadsheet XML inflates about ten times, and no data more than about a thousand times. */
const COMPRESSED_SLICE_LENGTH = 4096;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** An entry's size, compressed size and offset. */
function readEntrySizes(view: DataView, headerOffset: number): number[] {
  const values = [24, 20, 42].map((fieldOffset) => view.getUint32(headerOffset + fieldOffset, true));
  if (!values.includes(ZIP64_MARKER)) return values;
  let offset = headerOffset + DIRECTORY_HEADER_LENGTH + view.getUint16(headerOffset + 28, true);
  while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) offset += 4 + view.getUint16(offset + 2, true);
  offset -= 4;
  return values.map((value) => (value === ZIP64_MARKER ? view.getUint32((offset += 8), true) : value));
}

/** Reads the central directory. Throws if it is missing or damaged. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = createView(bytes);
  let endOffset = bytes.length - END_LENGTH;
  while (view.getUint32(endOffset, true) !== END_SIGNATURE) {
    if (bytes.length - --endOffset > END_LENGTH + MAXIMUM_COMMENT_LENGTH) throw new Error('No ZIP directory');
  }
  let offset = view.getUint32(endOffset + 16, true);
  // The Zip64 locator precedes the end record, and points to a record with the full offset.
  if (offset === ZIP64_MARKER) offset = view.getUint32(view.getUint32(endOffset - 12, true) + 48, true);

  const entries: ZipEntry[] = [];
  while (view.getUint32(offset, true) === DIRECTORY_SIGNATURE) {
    const [size = 0, compressedSize = 0, localOffset = 0] = readEntrySizes(view, offset);
    const nameStart = offset + DIRECTORY_HEADER_LENGTH;
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    const localFieldsLength = view.getUint16(localOffset + 26, true) + view.getUint16(localOffset + 28, true);
    const dataStart = localOffset + LOCAL_HEADER_LENGTH + localFieldsLength;
    entries.push({
      name: bytes.subarray(nameStart, nameEnd),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      isDeflated: view.getUint16(offset + 10, true) !== 0,
      checksum: view.getUint32(offset + 16, true),
      size,
      compressedData: bytes.subarray(dataStart, dataStart + compressedSize),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Fills `content`, whose length is `entry.size`. Throws if the data outgrows it or fails its checksum. */
export async function extractEntry(entry: ZipEntry, content: Uint8Array, yielder: Yielder): Promise<void> {
  const { compressedData, isDeflated, checksum } = entry;
  let length = 0;
  let crc = 0;
  function appendChunk(chunk: Uint8Array): void {
    content.set(chunk, length);
    length += chunk.length;
    crc = updateCrc32(chunk, crc);
  }

  const inflater = new Inflate(appendChunk);
  for (let start = 0; start < compressedData.length; start += COMPRESSED_SLICE_LENGTH) {
    await yielder.yieldThread();
    const end = start + COMPRESSED_SLICE_LENGTH;
    const slice = compressedData.subarray(start, end);
    if (isDeflated) inflater.push(slice, end >= compressedData.length);
    else appendChunk(slice);
  }
  if (length !== content.length || crc >>> 0 !== checksum) {
    throw new Error(`The entry does not have ${content.length} bytes with the CRC-32 ${checksum}`);
  }
}

/** An uncompressed archive of `entries`, and a view of each entry's content in it, still to be filled. */
export function allocateStoredZip(entries: readonly ZipEntry[]): {
  archive: Uint8Array;
  contents: Uint8Array[];
} {
  const dataLength = sumBy(entries, ({ name, size }) => LOCAL_HEADER_LENGTH + name.length + size);
  const directoryLength = sumBy(entries, ({ name }) => DIRECTORY_HEADER_LENGTH + name.length);
  const archive = new Uint8Array(dataLength + directoryLength + END_LENGTH);
  const view = createView(archive);
  /** Both headers have these four fields in this order. */
  function writeFields(offset: number, { checksum, size, name }: ZipEntry): void {
    [checksum, size, size].forEach((value, index) => view.setUint32(offset + 4 * index, value, true));
    view.setUint16(offset + 12, name.length, true);
  }

  let localOffset = 0;
  let directoryOffset = dataLength;
  const contents = entries.map((entry) => {
    view.setUint32(localOffset, LOCAL_SIGNATURE, true);
    writeFields(localOffset + 14, entry);
    archive.set(entry.name, localOffset + LOCAL_HEADER_LENGTH);
    view.setUint32(directoryOffset, DIRECTORY_SIGNATURE, true);
    writeFields(directoryOffset + 16, entry);
    view.setUint32(directoryOffset + 42, localOffset, true);
    archive.set(entry.name, directoryOffset + DIRECTORY_HEADER_LENGTH);
    directoryOffset += DIRECTORY_HEADER_LENGTH + entry.name.length;
    localOffset += LOCAL_HEADER_LENGTH + entry.name.length + entry.size;
    return archive.subarray(localOffset - entry.size, localOffset);
  });
  view.setUint32(directoryOffset, END_SIGNATURE, true);
  view.setUint16(directoryOffset + 8, entries.length, true);
  view.setUint16(directoryOffset + 10, entries.length, true);
  view.setUint32(directoryOffset + 12, directoryLength, true);
  view.setUint32(directoryOffset + 16, dataLength, true);
  return { archive, contents };
}
