import type { BankLine } from '../ledger/records';

export interface Bank {
  /** For a bank, the four letters that follow the check digits of its IBANs, where they are known. */
  code: string;
  /** In Arabic. */
  name: string;
  kind: 'bank' | 'wallet';
  /** Built-in spellings other than `name`. */
  aliases: readonly string[];
}

/** How a bank line or an import batch names its bank. */
export type BankIdentity = Pick<BankLine, 'bankCode' | 'bankName'>;

export const OTHER_BANK_CODE = 'Other';

export const UNKNOWN_BANK: BankIdentity = { bankCode: OTHER_BANK_CODE, bankName: null };

function defineBank(code: string, name: string, ...aliases: string[]): Bank {
  return { code, name, kind: 'bank', aliases };
}

function defineWallet(code: string, name: string, ...aliases: string[]): Bank {
  return { code, name, kind: 'wallet', aliases };
}

const BANKS: readonly Bank[] = [
  defineBank('PALS', 'بنك فلسطين', 'Bank of Palestine', 'BOP'),
  defineBank('PIBC', 'البنك الإسلامي الفلسطيني', 'الإسلامي الفلسطيني', 'Palestine Islamic Bank'),
  defineBank('AISB', 'البنك الإسلامي العربي', 'الإسلامي العربي', 'Arab Islamic Bank', 'AIB'),
  defineBank('ALDN', 'بنك القدس', 'Quds Bank'),
  defineBank('TNBC', 'البنك الوطني', 'The National Bank', 'TNB'),
  defineBank('PINV', 'بنك الاستثمار الفلسطيني', 'بنك الاستثمار', 'Palestine Investment Bank'),
  defineBank('SAFA', 'مصرف الصفا', 'بنك الصفا', 'Safa Bank'),
  defineBank('ARAB', 'البنك العربي', 'Arab Bank'),
  defineBank('CAAB', 'بنك القاهرة عمان', 'القاهرة عمان', 'Cairo Amman Bank'),
  defineBank('BJOR', 'بنك الأردن', 'Bank of Jordan'),
  defineBank('HBHO', 'بنك الإسكان للتجارة والتمويل', 'بنك الإسكان', 'Housing Bank'),
  defineBank('JONB', 'البنك الأهلي الأردني', 'البنك الأهلي', 'Jordan Ahli Bank'),
  defineBank('ARLB', 'البنك العقاري المصري العربي', 'البنك العقاري', 'Egyptian Arab Land Bank'),
  defineWallet('JawwalPay', 'جوال باي', 'Jawwal Pay', 'JawwalPay'),
  defineWallet('PalPay', 'بال باي', 'محفظتي', 'PalPay', 'Pal Pay'),
  defineWallet('Reflect', 'ريفلكت', 'Reflect'),
  defineWallet('MalChat', 'مالتشات', 'MalChat'),
];

const BANK_BY_CODE = new Map(BANKS.map((bank) => [bank.code, bank]));

/** The built-in banks, then the wallets. */
export function listBanks(): readonly Bank[] {
  return BANKS;
}

export function getBank(code: string): Bank | undefined {
  return BANK_BY_CODE.get(code);
}

/** The Arabic name of a built-in bank, or the name as typed. Null if the bank is not known at all. */
export function getBankName(record: { bankCode: string | null; bankName: string | null }): string | null {
  return getBank(record.bankCode ?? OTHER_BANK_CODE)?.name ?? record.bankName;
}
