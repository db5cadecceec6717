/** What the browser's stand-ins record and obey. Browser tests reach it as `window.wislatPreview`. */
export interface PreviewControls {
  /** The preview records links and never opens them. */
  openedUrls: string[];
  copiedTexts: string[];
  isWhatsAppInstalled: boolean;
  /** Added to the browser's time, in milliseconds. */
  clockOffset: number;
  failStorageWrites: boolean;
  /** Replaces the development server's address. */
  serverUrl?: string;
}

declare global {
  interface Window {
    wislatPreview?: Partial<PreviewControls>;
  }
}

export function installPreviewControls(): PreviewControls {
  const controls: PreviewControls = {
    openedUrls: [],
    copiedTexts: [],
    isWhatsAppInstalled: true,
    clockOffset: 0,
    failStorageWrites: false,
    ...window.wislatPreview,
  };
  window.wislatPreview = controls;
  return controls;
}
