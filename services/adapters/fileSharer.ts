import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './types';

/** In points. The `margins` option works on iOS only, so the HTML pads its own pages. */
const A4_PAGE = { width: 595, height: 842 };
/** In percent. Android's WebView otherwise follows the system's font size, and rows overflow their page. */
const TEXT_ZOOM = 100;
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const WORKBOOK_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};
/** Keeps a name of two-byte letters within the 255 bytes that file systems allow. */
const MAXIMUM_FILE_NAME_LENGTH = 100;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function removeSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/**
 * On Android the receiving app may read the file after the share sheet has closed. So a shared
 * file is removed before the next share and at the next launch, not right after sharing.
 */
function createSharedFile(fileName: string): File {
  removeSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  const safeName = fileName.replace(/[^0-9A-Za-z\u0621-\u064a.-]+/g, '_').slice(-MAXIMUM_FILE_NAME_LENGTH);
  const file = new File(directory, safeName);
  file.create();
  return file;
}

export const deviceFileSharer: FileSharer = {
  async sharePdf({ fileName, html }) {
    // The content comes back as base64, because Expo Go on Android may not read the printed file.
    const { uri, base64 } = await printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM, base64: true });
    if (!base64) throw new Error(`printToFileAsync returned no base64 for ${uri}`);
    const printedFile = new File(uri);
    if (printedFile.exists) printedFile.delete();
    const file = createSharedFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, PDF_TYPE);
  },
  async shareWorkbook({ fileName, bytes }) {
    const file = createSharedFile(fileName);
    file.write(bytes);
    await shareAsync(file.uri, WORKBOOK_TYPE);
  },
  removeSharedFiles,
};
