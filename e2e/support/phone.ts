import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '@/dev/browser/previewControls';
import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { openTestStore, storeSkippedSignIn, TEST_TODAY } from '@/dev/testing/testStore';
import type { ChangeSet } from '@/domain/ledger/ledger';

interface OpenOptions {
  /** Stored before the app starts. */
  records?: ChangeSet;
  /** Raw storage entries, for data that no change set can produce. */
  storage?: MemoryStorage;
  /** Starts on Sign-in. By default the merchant has chosen to use the app without an account. */
  isFirstLaunch?: boolean;
  today?: string;
  controls?: Partial<PreviewControls>;
}

/** Writes to the database that the preview's storage stand-in uses. */
async function writeStorage(page: Page, entries: [string, string][]): Promise<void> {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    (json) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onupgradeneeded = () => request.result.createObjectStore('keyval');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          for (const [key, value] of JSON.parse(json)) transaction.objectStore('keyval').put(value, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    JSON.stringify(entries),
  );
}

/** The app in one browser context. */
export class Phone {
  readonly consoleProblems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  async open({
    records,
    storage = new MemoryStorage(),
    isFirstLaunch,
    today = TEST_TODAY,
    controls,
  }: OpenOptions = {}) {
    if (records) await (await openTestStore({ storage })).commit(() => records);
    if (!isFirstLaunch) await storeSkippedSignIn(storage);
    await writeStorage(this.page, [...storage.values]);
    const clockOffset = Date.parse(`${today}T10:00:00Z`) - Date.now();
    await this.page.addInitScript((preview) => Object.assign(window, { wislatPreview: preview }), {
      clockOffset,
      ...controls,
    });
    await this.page.goto('/');
    await expect(this.page.getByRole('button').or(this.page.getByRole('tab')).first()).toBeVisible({
      timeout: 60_000,
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Text on the current screen. Screens below it and inactive tabs stay in the page. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async tap(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: 'الرئيسية' | 'المبيعات' | 'الزبائن') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Taps the button `name`, and answers the file picker that it opens. */
  async pickFile(name: string | RegExp, fileName: string, bytes: Uint8Array) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    });
  }

  readControls(): Promise<PreviewControls> {
    return this.page.evaluate(() => window.wislatPreview as PreviewControls);
  }
}

/** Every test fails on a console error or warning. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.consoleProblems).toEqual([]);
  },
});

export { expect };
