import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { getBankLineStatus } from '@/domain/ledger/balances';
import type { Ledger } from '@/domain/ledger/ledger';
import { linkBankLines, unlinkBankLines } from '@/domain/review/linkActions';
import type { Link } from '@/domain/review/linkPlan';

import { openCommandStore, UsageError, type Command } from './command';

const LINKS_SCHEMA = z.array(z.object({ bankLineId: z.string(), saleIds: z.array(z.string()) }));

async function readLinks(path: string, ledger: Ledger): Promise<Link[]> {
  const { data: links, error } = LINKS_SCHEMA.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (error) throw new UsageError(`FILE must hold [{bankLineId, saleIds}]: ${z.prettifyError(error)}`);
  for (const { bankLineId, saleIds } of links) {
    if (!ledger.bankLines.get(bankLineId)) throw new UsageError(`unknown bankLineId ${bankLineId}`);
    const unknownSaleId = saleIds.find((id) => !ledger.sales.get(id));
    if (unknownSaleId !== undefined) throw new UsageError(`unknown saleId ${unknownSaleId}`);
  }
  return links;
}

/** `link FILE`: unlinks every listed bank line, then links each in order to its sales. */
export const runCommand: Command = async ([path], options) => {
  if (!path) throw new UsageError('usage: link FILE --store PATH');
  const store = await openCommandStore(options);
  const links = await readLinks(path, store.ledger);
  const bankLineIds = [...new Set(links.map((link) => link.bankLineId))];
  await store.commit((ledger, context) => unlinkBankLines(ledger, bankLineIds, context));
  await store.commit((ledger, context) => linkBankLines(ledger, links, context));

  const lines = bankLineIds.flatMap((id) => store.ledger.bankLines.get(id) ?? []);
  return { linkedCount: lines.filter((line) => getBankLineStatus(store.ledger, line) === 'Matched').length };
};
