import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar as selectArabicPlural } from 'make-plural/cardinals';

import { memoize } from '@/domain/collections';
import { formatCount } from '@/domain/text';

import { account } from './ar/account';
import { common } from './ar/common';
import { customers } from './ar/customers';
import { home } from './ar/home';
import { imports } from './ar/imports';
import { reminders } from './ar/reminders';
import { review } from './ar/review';
import { sales } from './ar/sales';
import { settings } from './ar/settings';
import { statement } from './ar/statement';

const strings = { account, common, customers, home, imports, reminders, review, sales, settings, statement };

type PluralForms = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms ? Key : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof strings>;

const PLACEHOLDER = /%\{(\w+)\}/g;

const i18n = new I18n({ ar: strings }, { locale: 'ar', defaultLocale: 'ar', missingBehavior: 'error' });
i18n.pluralization.register('ar', createPluralizer({ pluralizer: selectArabicPlural }));

// The default substitutes one placeholder after another, which would expand those in a user's text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(PLACEHOLDER, (placeholder, name: string) =>
    name === 'count' ? formatCount(Number(values.count)) : String(values[name] ?? placeholder),
  );

const getFixedText = memoize((key: TranslationKey) => i18n.t(key));

/** The Arabic text of `key`. `values.count` selects the plural form. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return values ? i18n.t(key, values) : getFixedText(key);
}
