import { createMetadata } from '@/domain/ledger/changes';
import { deriveMatchId } from '@/domain/ledger/ids';
import type {
  BankLine,
  CalendarDate,
  Customer,
  ImportBatch,
  Match,
  Payment,
  Sale,
} from '@/domain/ledger/records';
import { normalizeName } from '@/domain/names/normalizeName';

import type { Shop, ShopCustomer, ShopSale, ShopTransfer } from './generateShop';
import { Random } from './random';

export interface ShopRecords {
  customers: Customer[];
  importBatches: ImportBatch[];
  sales: Sale[];
  bankLines: BankLine[];
  payments: Payment[];
  matches: Match[];
}

const BANK_CODE = 'PALS';
const HASH_LENGTH = 64;

function buildBatch(id: string, kind: ImportBatch['kind'], rowCount: number, { period }: Shop): ImportBatch {
  return {
    ...createMetadata(id),
    ...period,
    kind,
    fileName: kind === 'Bank' ? 'كشف الحساب.xlsx' : 'المبيعات.xlsx',
    rowCount,
    importedCount: rowCount,
    skippedCount: 0,
    columnMap: {},
    headerSignature: kind,
    bankCode: kind === 'Bank' ? BANK_CODE : null,
    bankName: null,
    createdAt: Date.parse(period.endDate),
  };
}

/** The shop as ledger records. Transfers dated before `reconciledUntil` are confirmed to their sales. */
export function buildShopRecords(shop: Shop, reconciledUntil: CalendarDate): ShopRecords {
  const random = new Random(shop.sales.length);
  const ids = new Map<ShopCustomer | ShopSale | ShopTransfer, string>(
    [...shop.customers, ...shop.sales, ...shop.transfers].map((item) => [item, random.createId()]),
  );
  const getId = (item: ShopCustomer | ShopSale | ShopTransfer): string => ids.get(item) ?? '';
  const salesBatch = buildBatch(random.createId(), 'Sales', shop.sales.length, shop);
  const bankBatch = buildBatch(random.createId(), 'Bank', shop.transfers.length, shop);

  return {
    importBatches: [salesBatch, bankBatch],
    customers: shop.customers.map((customer) => ({
      ...createMetadata(getId(customer)),
      name: customer.name,
      normalizedName: normalizeName(customer.name),
      phone: customer.phone,
      mergedIntoId: null,
      createdAt: Date.parse(shop.period.startDate),
    })),
    sales: shop.sales.map((sale) => ({
      ...createMetadata(getId(sale)),
      customerId: getId(sale.customer),
      amount: sale.amount,
      currency: 'ILS',
      date: sale.date,
      method: sale.method,
      cancelled: false,
      reference: sale.reference,
      note: null,
      source: 'Import',
      importBatchId: salesBatch.id,
      rowHash: random.getHex(HASH_LENGTH),
      createdAt: Date.parse(sale.date),
    })),
    bankLines: shop.transfers.map((transfer) => ({
      ...createMetadata(getId(transfer)),
      bankCode: BANK_CODE,
      bankName: null,
      date: transfer.date,
      payerText: transfer.description,
      normalizedPayer: normalizeName(transfer.description),
      amount: transfer.amount,
      reference: null,
      rowHash: random.getHex(HASH_LENGTH),
      importBatchId: bankBatch.id,
      ignored: transfer.allocations.length === 0 && transfer.date < reconciledUntil,
    })),
    payments: shop.sales
      .filter((sale) => sale.method !== 'Bank')
      .map((sale) => ({
        ...createMetadata(random.createId()),
        saleId: getId(sale),
        amount: sale.amount,
        date: sale.date,
        method: sale.method,
        createdAt: Date.parse(sale.date) + Number(sale.reference),
      })),
    matches: shop.transfers
      .filter((transfer) => transfer.date < reconciledUntil)
      .flatMap((transfer) =>
        transfer.allocations.map(({ sale, amount }) => ({
          ...createMetadata(deriveMatchId(getId(sale), getId(transfer))),
          saleId: getId(sale),
          bankLineId: getId(transfer),
          score: random.getInteger(90, 100),
          state: 'Confirmed',
          matchedBy: 'Auto',
          allocatedAmount: amount,
          writeOffAmount: 0,
          reasons: [],
          createdAt: Date.parse(transfer.date),
        })),
      ),
  };
}
