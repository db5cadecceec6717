import { readFile } from 'node:fs/promises';

import { expect, type Phone } from './phone';

/** Shares the open customer's statement, and loads its HTML in a new page. */
export async function shareStatement(phone: Phone) {
  await expect(phone.getButton(/^فترة الكشف/)).toBeVisible();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('شارك الكشف')]);
  const statementPage = await phone.page.context().newPage();
  await statementPage.setContent(await readFile(await download.path(), 'utf8'));
  return { fileName: download.suggestedFilename(), statementPage };
}
