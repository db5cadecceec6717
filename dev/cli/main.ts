import { parseArgs } from 'node:util';

import { UsageError, type Command } from './command';

/** Each command is imported on demand, so that it pays only for its own dependencies. */
const COMMAND_LOADERS: Record<string, () => Promise<{ runCommand: Command }>> = {
  parse: () => import('./parse'),
  import: () => import('./import'),
  reconcile: () => import('./reconcile'),
  link: () => import('./link'),
};

async function runCli(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { store: { type: 'string' }, encoding: { type: 'string' }, columns: { type: 'string' } },
  });
  const [commandName = '', ...operands] = positionals;
  const loadCommand = COMMAND_LOADERS[commandName];
  if (!loadCommand)
    throw new UsageError(`COMMAND must be one of: ${Object.keys(COMMAND_LOADERS).join(', ')}`);

  const output = await (await loadCommand()).runCommand(operands, values);
  console.log(JSON.stringify(output));
  if ('error' in output) process.exitCode = 2;
}

runCli().catch((error: unknown) => {
  console.error(error instanceof UsageError ? error.message : error);
  process.exitCode = 1;
});
