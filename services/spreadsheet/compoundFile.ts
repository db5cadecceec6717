import { refuse, type ImportResult } from '@/domain/import/refusals';

const HEADER_FAT_OFFSET = 76;
const HEADER_FAT_COUNT = 109;
const DIRECTORY_ENTRY_LENGTH = 128;
const MINI_SECTOR_LENGTH = 64;
/** A shorter stream is stored in mini sectors, inside the root entry's stream. */
const MINI_STREAM_LIMIT = 4096;
const STREAM_TYPE = 2;

/** Equal sectors, and the table that gives the sector after each. A negative number ends a chain. */
interface SectorSpace {
  bytes: Uint8Array;
  sectorLength: number;
  nextSectors: Int32Array;
}

interface DirectoryEntry {
  name: string;
  isStream: boolean;
  startSector: number;
  size: number;
}

/** Every phone is little-endian, as the format is. */
function toIntegers(bytes: Uint8Array): Int32Array {
  return new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 2);
}

function joinSectors(bytes: Uint8Array, sectorLength: number, sectors: readonly number[]): Uint8Array {
  const content = new Uint8Array(sectors.length * sectorLength);
  let length = 0;
  for (const sector of sectors) {
    const part = bytes.subarray(sector * sectorLength, (sector + 1) * sectorLength);
    content.set(part, length);
    length += part.length;
    // Only the file's last sector can be short, and nothing may follow it.
    if (part.length < sectorLength) break;
  }
  return content.subarray(0, length);
}

function readChain(
  { bytes, sectorLength, nextSectors }: SectorSpace,
  startSector: number,
  size = 0,
): Uint8Array {
  const sectors: number[] = [];
  for (let sector = startSector; sector >= 0; sector = nextSectors[sector] ?? -1) {
    if (sectors.push(sector) > bytes.length / sectorLength + 1)
      throw new Error(`Chain ${startSector} is a cycle`);
  }
  const content = joinSectors(bytes, sectorLength, sectors);
  if (content.length < size) throw new Error(`Chain ${startSector} is shorter than ${size} bytes`);
  return size > 0 ? content.subarray(0, size) : content;
}

function readDirectory(directory: Uint8Array): DirectoryEntry[] {
  return Array.from({ length: Math.floor(directory.length / DIRECTORY_ENTRY_LENGTH) }, (_, index) => {
    const { buffer } = directory.slice(index * DIRECTORY_ENTRY_LENGTH, (index + 1) * DIRECTORY_ENTRY_LENGTH);
    const view = new DataView(buffer);
    const [name = ''] = String.fromCharCode(...new Uint16Array(buffer, 0, 32)).split('\0');
    return {
      name: name.toLowerCase(),
      isStream: view.getUint8(66) === STREAM_TYPE,
      startSector: view.getInt32(116, true),
      size: view.getUint32(120, true),
    };
  });
}

/**
 * The record stream of a binary .xls file. SheetJS's own reader of the container loops forever on a
 * damaged sector chain or directory. Throws on damage. Files within the size limit list every sector
 * of their allocation table in the header.
 */
export function extractWorkbookStream(file: Uint8Array): ImportResult<Uint8Array> {
  const header = new DataView(file.buffer, file.byteOffset, file.byteLength);
  const sectorLength = header.getUint16(30, true) === 12 ? 4096 : 512;
  const bytes = file.subarray(sectorLength);
  const tableSectors = [
    ...toIntegers(file.subarray(HEADER_FAT_OFFSET, HEADER_FAT_OFFSET + 4 * HEADER_FAT_COUNT)),
  ];
  const table = joinSectors(
    bytes,
    sectorLength,
    tableSectors.filter((sector) => sector >= 0),
  );
  const space: SectorSpace = { bytes, sectorLength, nextSectors: toIntegers(table) };

  const [root, ...entries] = readDirectory(readChain(space, header.getInt32(48, true)));
  const findStream = (name: string): DirectoryEntry | undefined =>
    entries.find((entry) => entry.isStream && entry.name === name);
  if (findStream('encryptedpackage')) return refuse('password_protected');
  const stream = findStream('workbook') ?? findStream('book');
  if (!root || !stream) return refuse('unreadable_file');
  if (stream.size >= MINI_STREAM_LIMIT)
    return { ok: true, value: readChain(space, stream.startSector, stream.size) };

  const miniSpace: SectorSpace = {
    bytes: readChain(space, root.startSector),
    sectorLength: MINI_SECTOR_LENGTH,
    nextSectors: toIntegers(readChain(space, header.getInt32(60, true))),
  };
  return { ok: true, value: readChain(miniSpace, stream.startSector, stream.size) };
}
