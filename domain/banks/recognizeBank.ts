import { LIMITS } from '../ledger/limits';
import type { BankAlias } from '../ledger/records';
import { normalizeDigits, truncateText } from '../text';
import { containsPhrase, toPhrase } from '../words';
import { getBank, listBanks, OTHER_BANK_CODE, type BankIdentity } from './banks';

/** Every spelling as a phrase, longest first, since one bank's name can contain another's. */
export type BankSpellings = readonly { phrase: string; bankCode: string }[];

const IBAN_BANK_CODE = /PS\d{2}([A-Z]{4})[\dX*]{4}/;
const BANK_WORDS = ['بنك', 'مصرف', 'bank', 'בנק'];

export function listBankSpellings(merchantAliases: readonly BankAlias[]): BankSpellings {
  const builtInAliases = listBanks().map(({ code, name, aliases }) => ({
    bankCode: code,
    aliases: [name, ...aliases],
  }));
  return [...merchantAliases, ...builtInAliases]
    .flatMap(({ bankCode, aliases }) => aliases.map((alias) => ({ phrase: toPhrase(alias), bankCode })))
    .filter(({ phrase }) => phrase !== '')
    .sort((first, second) => second.phrase.length - first.phrase.length);
}

function findBankCode(text: string, spellings: BankSpellings): string | undefined {
  const phrase = toPhrase(text);
  return spellings.find((spelling) => containsPhrase(phrase, spelling.phrase))?.bankCode;
}

function findIbanBankCode(text: string): string | undefined {
  const code = IBAN_BANK_CODE.exec(normalizeDigits(text).toUpperCase().replace(/[\s-]/g, ''))?.[1];
  return code && getBank(code)?.code;
}

/** The bank that a bank column's cell or a typed name refers to. An unknown name is kept as typed. */
export function identifyBank(name: string, spellings: BankSpellings): BankIdentity {
  const bankCode =
    findIbanBankCode(name) ??
    getBank(name.trim().toUpperCase())?.code ??
    findBankCode(name, spellings) ??
    findBankCode(`بنك ${name}`, spellings);
  if (bankCode) return { bankCode, bankName: null };
  return { bankCode: OTHER_BANK_CODE, bankName: truncateText(name.trim(), LIMITS.nameLength) || null };
}

/** The bank that a statement's title cells name. An IBAN outranks a name. */
export function recognizeTitleBank(titles: readonly string[], spellings: BankSpellings): BankIdentity | null {
  const bankCode =
    titles.map(findIbanBankCode).find(Boolean) ??
    titles.map((title) => findBankCode(title, spellings)).find(Boolean);
  if (bankCode) return { bankCode, bankName: null };

  const unknownName = titles
    .flatMap((title) => title.split(/ [-–|] |:/))
    .find((part) => {
      const [firstWord = '', ...otherWords] = toPhrase(part).split(' ');
      const isName = BANK_WORDS.includes(firstWord) || otherWords.at(-1) === 'bank';
      return isName && otherWords.length > 0 && !/statement|account|name|code|كشف|حساب|اسم|\d/i.test(part);
    });
  return unknownName ? identifyBank(unknownName, spellings) : null;
}
