import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import type { TestServer } from './testServer';

const POLL_INTERVAL_MILLISECONDS = 50;
const POETRY_ARGUMENTS = ['-C', 'server', 'run', 'python', '-m'];

export interface RealServer extends TestServer {
  /** Every row of every table, each as the table's name and JSON. */
  dumpRows(): Promise<string[]>;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the FastAPI server on a free loopback port and a temporary PostgreSQL database. */
export async function startRealServer(): Promise<RealServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = { SERVER_PORT: String(port), CODE_RESEND_SECONDS: '0', CODES_PER_ADDRESS_PER_HOUR: '1000' };
  const child = spawn('poetry', [...POETRY_ARGUMENTS, 'dev.temporary_server'], {
    env: { ...process.env, ...settings, SERVER_HOST: '127.0.0.1' },
  });
  await once(child, 'spawn');
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function waitForOutput(prefix: string, startIndex = 0): Promise<string> {
    while (!output.includes(prefix, startIndex)) {
      if (child.exitCode !== null) throw new Error(`The server exited before printing "${prefix}":\n${output}`);
      await sleep(POLL_INTERVAL_MILLISECONDS);
    }
    return output.slice(output.lastIndexOf(prefix) + prefix.length).split('\n')[0] ?? '';
  }

  const databaseUrl = await waitForOutput('Database: ');
  await waitForOutput('Uvicorn running');
  const readIndexes = new Map<string, number>();

  return {
    url,
    fetch: (request) => fetch(request),
    async readCode(identity) {
      // The response can arrive before the line does, so each call waits for a line that is new.
      const code = await waitForOutput(`Sign-in code for ${identity}: `, readIndexes.get(identity));
      readIndexes.set(identity, output.length);
      return code;
    },
    async dumpRows() {
      const { stdout } = await promisify(execFile)('poetry', [...POETRY_ARGUMENTS, 'dev.dump_rows'], {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      });
      return stdout.split('\n').filter(Boolean);
    },
    async stop() {
      child.kill('SIGINT');
      await exit;
    },
  };
}
