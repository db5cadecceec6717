import * as z from 'zod';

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

const validators = new Map<SchemaName, z.ZodType>();

/** The fields of `record` that break the real server's OpenAPI schema. */
export function listInvalidFields(tableName: TableName, record: object): string[] {
  const schemaName = 'purged' in record ? 'Tombstone' : SCHEMA_NAMES[tableName];
  const validator =
    validators.get(schemaName) ??
    z.fromJSONSchema(openApi.components.schemas[schemaName] as z.core.JSONSchema.JSONSchema);
  validators.set(schemaName, validator);
  const issues = validator.safeParse(record).error?.issues ?? [];
  return issues.flatMap((issue) => (issue.code === 'unrecognized_keys' ? issue.keys : [String(issue.path[0])]));
}
