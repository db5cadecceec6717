import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAXIMUM_BYTECODE_BYTES = 5_500_000;
const TOOLING_SOURCE = /^\/?(dev|e2e|bench)\/|\.test\.tsx?$/;

/** Returns the problems of the platform's exported bundle. */
function checkBundle(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!mapName) return [`${directory} has no bytecode source map`];

  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8')) as { sources: string[] };
  const byteCount = statSync(join(directory, mapName.replace(/\.map$/, ''))).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);

  const problems = sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `${platform} bundles ${source}`);
  // Otherwise a change in the format of source paths would make the check above pass silently.
  if (!sources.includes('/app/App.tsx')) problems.push(`The ${platform} source map lacks /app/App.tsx`);
  if (byteCount > MAXIMUM_BYTECODE_BYTES) {
    problems.push(`The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAXIMUM_BYTECODE_BYTES}`);
  }
  return problems;
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: {
    WISLAT_SERVER_URL: 'https://api.example.com',
    WISLAT_SUPPORT_PHONE: '+970590000000',
    ...process.env,
  },
});

const problems = PLATFORMS.flatMap(checkBundle);
problems.forEach((problem) => console.error(problem));
if (problems.length > 0) process.exitCode = 1;
