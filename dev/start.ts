import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { concurrently } from 'concurrently';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? '127.0.0.1';
}

const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const LAN_ADDRESS = process.env.LAN_ADDRESS ?? findLanAddress();
const phoneApiUrl = `http://${LAN_ADDRESS}:${PORT}`;

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Expo Go)   exp://${LAN_ADDRESS}:${METRO_PORT}
  API               ${phoneApiUrl}

  Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node --import tsx dev/server.ts', env: { HOST: '0.0.0.0', PORT } },
    {
      name: 'phone',
      command: `expo start --port ${METRO_PORT}`,
      env: {
        ...OFFLINE_EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
      },
    },
    {
      name: 'preview',
      command: `expo start --port ${PREVIEW_PORT}`,
      cwd: join(__dirname, 'preview'),
      env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan', 'magenta'] },
);
result.catch(() => (process.exitCode = 1));
