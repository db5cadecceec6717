import * as z from 'zod';

import { memoize } from '@/domain/collections';
import type { TableName } from '@/domain/ledger/records';
import openApi from '@/server/openapi.json';

type SchemaName = keyof typeof openApi.components.schemas;

const SCHEMA_NAMES: Record<TableName, SchemaName> = {
  merchants: 'Merchant',
  customers: 'Customer',
  importBatches: 'ImportBatch',
  sales: 'Sale',
  bankLines: 'BankLine',
  payments: 'Payment',
  matches: 'Match',
  payerAliases: 'PayerAlias',
  bankAliases: 'BankAlias',
  reminders: 'Reminder',
};

const getValidator = memoize((schemaName: SchemaName) => z.fromJSONSchema(openApi.components.schemas[schemaName] as z.core.JSONSchema.JSONSchema));

/** The fields of `record` that break the real server's OpenAPI schema. */
export function listInvalidFields(tableName: TableName, record: object): string[] {
  const schemaName = 'purged' in record ? 'Tombstone' : SCHEMA_NAMES[tableName];
  const issues = getValidator(schemaName).safeParse(record).error?.issues ?? [];
  return issues.flatMap((issue) => (issue.code === 'unrecognized_keys' ? issue.keys : [String(issue.path[0])]));
}
