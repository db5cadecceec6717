import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getBankName } from '@/domain/banks/banks';
import { forEachYielding } from '@/domain/iteration';
import type { Agorot, CalendarDate, Customer } from '@/domain/ledger/records';
import { formatAmount, formatDecimal } from '@/domain/money';
import { formatPhone } from '@/domain/phones';
import type { Statement, StatementEntry } from '@/domain/statement/statement';
import { isolateUserText } from '@/domain/text';
import type { StatementDocument, StatementRow } from '@/services/statement/statementHtml';
import { createThreadYielder } from '@/services/yieldThread';

interface StatementInput {
  statement: Statement;
  customer: Customer;
  businessName: string;
  today: CalendarDate;
}

const EMPTY_ROW: StatementRow = { date: '', description: '', debit: '', credit: '', balance: '' };

/** The customer reads this text, so it never has a sale's note or a bank line's description. */
export function describeEntry({ source }: Pick<StatementEntry, 'source'>): string {
  switch (source.kind) {
    case 'sale': {
      const { reference } = source.sale;
      return joinCaption(t('statement.entries.sale'), reference && isolateUserText(reference));
    }
    case 'payment':
      return t(`statement.entries.payments.${source.payment.method}`);
    case 'transfer': {
      const bankName = getBankName(source.bankLine);
      return joinCaption(t('statement.entries.transfer'), bankName && isolateUserText(bankName));
    }
    case 'writeOff':
      return t('statement.entries.writeOff');
  }
}

/** A debit or credit cell, blank when the entry is on the other side. */
export function formatEntryAmount(amount: Agorot): string {
  return amount === 0 ? '' : formatDecimal(amount);
}

function formatNumericDate(date: CalendarDate): string {
  return date.split('-').reverse().join('/');
}

async function buildRows({ startDate, openingBalance, entries }: Statement): Promise<StatementRow[]> {
  const rows: StatementRow[] = [];
  if (startDate) {
    const description = t('statement.entries.opening');
    rows.push({
      ...EMPTY_ROW,
      date: formatNumericDate(startDate),
      description,
      balance: formatDecimal(openingBalance),
    });
  }
  await forEachYielding(entries, { yieldThread: createThreadYielder() }, (entry) => {
    rows.push({
      date: formatNumericDate(entry.date),
      description: describeEntry(entry),
      debit: formatEntryAmount(entry.debit),
      credit: formatEntryAmount(entry.credit),
      balance: formatDecimal(entry.balance),
    });
  });
  return rows;
}

/** The period ends today, or with an entry that is dated later. */
function describePeriod({ startDate, entries }: Statement, today: CalendarDate): string {
  const lastDate = entries.at(-1)?.date ?? today;
  return t('statement.document.period', {
    startDate: formatDate(startDate ?? entries[0]?.date ?? today),
    endDate: formatDate(lastDate > today ? lastDate : today),
  });
}

export async function buildStatementDocument({
  statement,
  customer,
  businessName,
  today,
}: StatementInput): Promise<StatementDocument> {
  const isSettled = statement.closingBalance === 0;
  return {
    title: t('statement.title'),
    businessName,
    issueDate: formatDate(today),
    customerLabel: t('statement.document.customer'),
    customerName: customer.name,
    customerPhone: customer.phone ? formatPhone(customer.phone) : '',
    period: joinCaption(describePeriod(statement, today), t('statement.document.currency')),
    balanceLabel: t(isSettled ? 'customers.detail.settled' : 'statement.document.balance'),
    balance: formatAmount(statement.closingBalance),
    isSettled,
    headerRow: {
      date: t('common.fields.date'),
      description: t('common.fields.description'),
      debit: t('statement.columns.debit'),
      credit: t('statement.columns.credit'),
      balance: t('common.fields.balance'),
    },
    rows: await buildRows(statement),
    totalRow: {
      date: '',
      description: t('statement.total'),
      debit: formatDecimal(statement.totalDebit),
      credit: formatDecimal(statement.totalCredit),
      balance: formatDecimal(statement.closingBalance),
    },
    footer: t('statement.document.footer'),
    formatPageNumber: (pageNumber, pageCount) => t('statement.document.page', { pageNumber, pageCount }),
  };
}
