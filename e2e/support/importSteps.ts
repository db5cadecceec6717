import type { ImportKind } from '@/domain/ledger/records';

import { expect, type Phone } from './phone';

const KIND_LABELS = { Sales: 'ملف المبيعات', Bank: 'كشف البنك' };

/** On the Import screen's first step, chooses the kind and the file. */
export async function pickImportFile(
  phone: Phone,
  kind: ImportKind,
  bytes: Uint8Array,
  fileName = 'file.xlsx',
) {
  await phone.page.getByRole('radio', { name: KIND_LABELS[kind] }).click();
  await phone.pickFile(`اختر ${KIND_LABELS[kind]}`, fileName, bytes);
}

/** Confirms the review step and waits for the result. */
export async function confirmImport(phone: Phone) {
  await phone.tap(/^(استورد [^ك]|متابعة دون)/);
  await expect(phone.getText(/^استوردنا/)).toBeVisible({ timeout: 30_000 });
}
