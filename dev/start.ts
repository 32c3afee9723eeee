// Starts the development server with the browser preview, or with Metro for a phone (--phone).
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT } from '../scripts/expoCli';

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--phone needs a network interface with an IPv4 address');
  return lanInterface.address;
}

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    port: { type: 'string', default: '8080' },
    database: { type: 'string', default: 'sila_dev' },
  },
});

const lanHost = options.phone ? getLanAddress() : '';
const serverFlags = `-port=${options.port} -database=${options.database} -reset=${options.reset} -lan-host=${lanHost}`;
const project = options.phone ? 'dev/phone --dev-client' : 'dev/preview --localhost';

const { result } = concurrently(
  [
    { name: 'server', command: `go -C server run ./dev ${serverFlags}` },
    {
      name: 'app',
      command: `expo start ${project} --port ${Number(options.port) + 1}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${lanHost}:${options.port}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue'] },
);
result.catch(() => process.exit(1));
