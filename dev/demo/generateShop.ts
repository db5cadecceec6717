import { compareStrings } from '@/domain/collections';
import { addDays, countDaysBetween, type Period } from '@/domain/dates';
import type { Agorot, CalendarDate, PaymentMethod } from '@/domain/ledger/records';

import { FAMILY_NAMES, FEMALE_NAMES, MALE_NAMES, type NamePart } from './nameParts';
import { Random } from './random';

export const SHOP_NAME = 'متجر الياسمين';

export interface ShopCustomer {
  /** As the merchant types it. */
  name: string;
  /** In E.164. */
  phone: string | null;
  /** The four-part name of whoever pays for the customer, as the bank prints it. */
  payerName: string;
}

export interface ShopSale {
  customer: ShopCustomer;
  date: CalendarDate;
  amount: Agorot;
  method: PaymentMethod;
  reference: string;
}

export interface ShopTransfer {
  date: CalendarDate;
  amount: Agorot;
  description: string;
  /** The sales that the transfer really pays, with the amount of each. Empty for other income. */
  allocations: { sale: ShopSale; amount: Agorot }[];
}

/** A synthetic shop's trade, ordered by date. */
export interface Shop {
  period: Period;
  customers: ShopCustomer[];
  sales: ShopSale[];
  transfers: ShopTransfer[];
}

export interface ShopOptions {
  seed: number;
  period: Period;
  customerCount: number;
  saleCount: number;
}

const ROUND_SHEKELS = [100, 50, 150, 200, 80, 120, 250, 60, 300, 70, 180, 350, 400, 500];
const DESCRIPTION_PREFIXES = ['حوالة واردة من', 'تحويل إلكتروني من', 'دفعة عبر التطبيق من'];
const RATES = {
  roundAmount: 0.75,
  bankMethod: 0.88,
  hasPhone: 0.88,
  latinPayer: 0.15,
  relativePayer: 0.06,
  neverPaid: 0.09,
  paidLate: 0.07,
  paidInPart: 0.04,
  paidWithNextSale: 0.06,
  otherIncome: 0.03,
};

function generateCustomer(random: Random, index: number): ShopCustomer {
  const givenName = random.pickItem(random.drawChance(0.6) ? MALE_NAMES : FEMALE_NAMES, 1.4);
  const fatherName = random.pickItem(MALE_NAMES, 1.4);
  const familyName = random.pickItem(FAMILY_NAMES, 1.2);
  const payerGivenName = random.drawChance(RATES.relativePayer) ? random.pickItem(MALE_NAMES) : givenName;
  const payerParts = [payerGivenName, fatherName, random.pickItem(MALE_NAMES), familyName];
  const script: keyof NamePart = random.drawChance(RATES.latinPayer) ? 'latin' : 'arabic';
  const typedParts = random.drawChance(0.75) ? [givenName, familyName] : [givenName, fatherName, familyName];
  return {
    name: typedParts.map((part) => part.arabic).join(' '),
    phone: random.drawChance(RATES.hasPhone) ? `+970590${String(index + 1).padStart(6, '0')}` : null,
    payerName: payerParts.map((part) => part[script]).join(' '),
  };
}

function generateCustomers(random: Random, customerCount: number): ShopCustomer[] {
  const customersByName = new Map<string, ShopCustomer>();
  while (customersByName.size < customerCount) {
    const customer = generateCustomer(random, customersByName.size);
    if (!customersByName.has(customer.name)) customersByName.set(customer.name, customer);
  }
  return [...customersByName.values()];
}

function generateAmount(random: Random): Agorot {
  return random.drawChance(RATES.roundAmount)
    ? random.pickItem(ROUND_SHEKELS, 1.6) * 100
    : random.getInteger(40, 1200) * 50;
}

function generateSales(
  random: Random,
  customers: ShopCustomer[],
  { period, saleCount }: ShopOptions,
): ShopSale[] {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return Array.from({ length: saleCount }, (_, index) => ({
    customer: random.pickItem(customers, 1.5),
    date: addDays(period.startDate, Math.floor((index * dayCount) / saleCount)),
    amount: generateAmount(random),
    method: random.drawChance(RATES.bankMethod)
      ? 'Bank'
      : random.pickItem(['Cash', 'Cash', 'Wallet'] as const),
    reference: String(1001 + index),
  }));
}

function describeTransfer(random: Random, payerName: string): string {
  const prefix = /[A-Z]/.test(payerName) ? 'Incoming transfer from' : random.pickItem(DESCRIPTION_PREFIXES);
  return `${prefix} ${payerName}`;
}

function generateTransfers(random: Random, sales: ShopSale[], period: Period): ShopTransfer[] {
  const transfers: ShopTransfer[] = [];
  const postponedSales = new Map<ShopCustomer, ShopSale>();

  for (const sale of sales) {
    if (random.drawChance(RATES.otherIncome)) {
      const description = random.drawChance(0.4)
        ? 'إيداع نقدي'
        : describeTransfer(random, generateCustomer(random, 0).payerName);
      transfers.push({ date: sale.date, amount: generateAmount(random) * 3, description, allocations: [] });
    }
    if (sale.method !== 'Bank' || random.drawChance(RATES.neverPaid)) continue;
    const postponedSale = postponedSales.get(sale.customer);
    if (!postponedSale && random.drawChance(RATES.paidWithNextSale)) {
      postponedSales.set(sale.customer, sale);
      continue;
    }
    postponedSales.delete(sale.customer);

    const paidAmount = !postponedSale && random.drawChance(RATES.paidInPart) ? sale.amount / 2 : sale.amount;
    const delayDays = random.drawChance(RATES.paidLate) ? random.getInteger(8, 20) : random.getInteger(0, 3);
    transfers.push({
      date: addDays(sale.date, delayDays),
      amount: paidAmount + (postponedSale?.amount ?? 0),
      description: describeTransfer(random, sale.customer.payerName),
      allocations: [
        ...(postponedSale ? [{ sale: postponedSale, amount: postponedSale.amount }] : []),
        { sale, amount: paidAmount },
      ],
    });
  }
  return transfers
    .filter(({ date }) => date <= period.endDate)
    .sort((first, second) => compareStrings(first.date, second.date));
}

/** Varied names and mostly round amounts, which is the hard case for matching. */
export function generateShop(options: ShopOptions): Shop {
  const random = new Random(options.seed);
  const customers = generateCustomers(random, options.customerCount);
  const sales = generateSales(random, customers, options);
  return {
    period: options.period,
    customers,
    sales,
    transfers: generateTransfers(random, sales, options.period),
  };
}
