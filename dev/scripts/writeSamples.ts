import { writeFileSync } from 'node:fs';

import { generateShop } from '@/dev/demo/generateShop';
import { buildBankWorkbook, buildSalesWorkbook } from '@/dev/demo/shopWorkbooks';
import { getMonthPeriod } from '@/domain/dates';

const shop = generateShop({ seed: 7, period: getMonthPeriod('2026-12'), customerCount: 45, saleCount: 80 });

writeFileSync('dev/samples/sales.xlsx', buildSalesWorkbook(shop));
writeFileSync('dev/samples/bank.xlsx', buildBankWorkbook(shop));
