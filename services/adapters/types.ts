import type { CalendarDate, Timestamp } from '@/domain/ledger/records';

/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The phone's keychain. */
export interface TokenStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the content is read. 0 if an Android file provider reports none. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the picker's temporary copy, if it made one. */
  release(): void;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

/** Opens the share sheet with a temporary file. */
export interface FileSharer {
  sharePdf(file: { fileName: string; html: string }): Promise<void>;
  shareWorkbook(file: { fileName: string; bytes: Uint8Array }): Promise<void>;
  removeSharedFiles(): void;
}

export interface FontReader {
  /** The bytes of a bundled font, in base64, for embedding in printed HTML. */
  readFontBase64(assetModule: number): Promise<string>;
}

export interface LinkOpener {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Cryptography {
  createId(): string;
  /** SHA-256 of each text's UTF-8 bytes, in lowercase hex. */
  hashTexts(texts: readonly string[]): Promise<string[]>;
}

export interface Clock {
  getTime(): Timestamp;
}

export interface Haptics {
  signalSuccess(): void;
}

export interface SystemTheme {
  colorScheme: 'light' | 'dark';
  /** True if `colorScheme` follows the phone's setting. */
  isSystemScheme: boolean;
  backgroundColor: string;
}

/** What the phone draws around the app. */
export interface SystemUi {
  hideSplashScreen(): void;
  applyTheme(theme: SystemTheme): void;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushNotifier {
  /** Resolves to the device's push token, or to null if push is unavailable. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /**
   * A `dialog` picker opens its own window when mounted, and calls `onSelect` once. An `inline` one
   * needs a sheet around it, and calls `onSelect` on each change, a change of month or year included.
   */
  presentation: 'dialog' | 'inline';
  Component: React.ComponentType<DatePickerProps>;
}

export interface AppConfig {
  serverUrl: string;
  /** E.164. */
  supportPhone: string;
  version: string;
}

/** Everything that touches the device or the network. The entry point passes it to `<App>`. */
export interface Adapters {
  config: AppConfig;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fontReader: FontReader;
  linkOpener: LinkOpener;
  clipboard: Clipboard;
  datePicker: DatePicker;
  connectivity: Connectivity;
  cryptography: Cryptography;
  clock: Clock;
  haptics: Haptics;
  systemUi: SystemUi;
  fetch: (request: Request) => Promise<Response>;
  pushNotifier: PushNotifier;
}
