import concurrently from 'concurrently';

const DEMO_FLAG = '--demo';

const flags = process.argv.slice(2);
const serverPort = process.env.SERVER_PORT ?? '8000';
// A phone reaches the server over the local network, as it reaches Expo, unless Expo is told not to.
const serverHost = process.env.SERVER_HOST ?? (flags.includes('--localhost') ? '127.0.0.1' : '0.0.0.0');

// The app keeps running if the server exits: it needs no server except to sign in and sync.
const { result } = concurrently(
  [
    { command: 'npm run -s dev:server', env: { SERVER_HOST: serverHost, SERVER_PORT: serverPort } },
    {
      command: 'expo start dev {@}',
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort, EXPO_PUBLIC_DEMO: flags.includes(DEMO_FLAG) ? '1' : '' },
    },
  ],
  { raw: true, additionalArguments: flags.filter((flag) => flag !== DEMO_FLAG) },
);

result.catch(() => {
  process.exitCode = 1;
});
