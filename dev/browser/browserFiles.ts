import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, FileSharer, FontReader } from '@/services/adapters/types';

export const browserFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release() {},
    };
  },
};

function downloadFile(fileName: string, content: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: fileName,
  }).click();
}

/** A browser cannot print to a file, so a PDF is downloaded as the HTML that the phone prints. */
export const browserFileSharer: FileSharer = {
  sharePdf: async ({ fileName, html }) =>
    downloadFile(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
  shareWorkbook: async ({ fileName, bytes }) => downloadFile(fileName, new Blob([new Uint8Array(bytes)])),
  removeSharedFiles() {},
};

export const browserFontReader: FontReader = {
  async readFontBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return toBase64(new Uint8Array(await response.arrayBuffer()));
  },
};
