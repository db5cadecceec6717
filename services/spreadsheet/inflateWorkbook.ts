import { sumBy } from '@/domain/collections';
import { IMPORT_LIMITS, refuse, type ImportResult } from '@/domain/import/refusals';
import type { Yielder } from '@/domain/iteration';

import { allocateStoredZip, extractEntry, listZipEntries, type ZipEntry } from './zipArchive';

/** A workbook has a few parts for each sheet. */
const MAXIMUM_ENTRY_COUNT = 2000;
const MAXIMUM_NAME_LENGTH = 200;
const WORKSHEET_NAME = /worksheets\/[^/]+\.xml$/i;
/** Pictures are not read. An archive or a Numbers part would be inflated again, without a limit. */
const UNREAD_NAME = /\.(?:png|jpe?g|gif|bmp|emf|wmf|tiff?|zip|iwa)$/i;
const [LETTER_R, LETTER_O, LETTER_W, LETTER_V, TAG_END] = [0x72, 0x6f, 0x77, 0x76, 0x3e];

function getName({ name }: ZipEntry): string {
  return String.fromCharCode(...name.subarray(-MAXIMUM_NAME_LENGTH));
}

/** Counts the `</row>` tags of a sheet's XML that follow a `<v>` value, which takes no parsing. */
function countRowsWithValues(xml: Uint8Array): number {
  let rowCount = 0;
  let index = xml.indexOf(LETTER_V);
  let hasValue = false;
  while (index >= 0 && rowCount <= IMPORT_LIMITS.sheetRowCount) {
    if (xml[index + 1] === TAG_END) {
      const isRowEnd: boolean = hasValue && xml[index - 1] === LETTER_O && xml[index - 2] === LETTER_R;
      if (isRowEnd) rowCount += 1;
      hasValue = !isRowEnd;
    }
    index = xml.indexOf(hasValue ? LETTER_W : LETTER_V, index + 1);
  }
  return rowCount;
}

/**
 * Rewrites a zipped workbook uncompressed, for SheetJS to read. SheetJS's own inflation has no size
 * limit, checks no checksum, cannot yield, and loops forever on some damaged data. Throws on damage.
 */
export async function inflateWorkbook(
  bytes: Uint8Array,
  yielder: Yielder,
): Promise<ImportResult<Uint8Array>> {
  const allEntries = listZipEntries(bytes);
  if (allEntries.length > MAXIMUM_ENTRY_COUNT) return refuse('workbook_too_large');
  const entries = allEntries.filter((entry) => !UNREAD_NAME.test(getName(entry)));
  if (entries.some(({ isEncrypted }) => isEncrypted)) return refuse('password_protected');
  if (sumBy(entries, ({ size }) => size) > IMPORT_LIMITS.inflatedBytes) return refuse('workbook_too_large');

  const { archive, contents } = allocateStoredZip(entries);
  for (const [index, entry] of entries.entries()) {
    const content = contents[index] ?? new Uint8Array();
    await extractEntry(entry, content, yielder);
    if (WORKSHEET_NAME.test(getName(entry)) && countRowsWithValues(content) > IMPORT_LIMITS.sheetRowCount) {
      return refuse('too_many_rows');
    }
  }
  return { ok: true, value: archive };
}
