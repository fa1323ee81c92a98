import concurrently from 'concurrently';
import {existsSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {Client} from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/postgres';
const DATABASE_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 250;
const SERVER_URL = 'http://localhost:3000';
const METRO_URL = 'http://localhost:8081';
const PREVIEW_URL = 'http://localhost:5173';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    exitWithMessage(
      "The server's packages are missing: run `npm ci --prefix server`, then try again.",
    );
  }
  const client = new Client({
    connectionString: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.end();
  } catch {
    exitWithMessage(
      `PostgreSQL does not accept ${client.user} at ${client.host}:${client.port}: start it, or set DATABASE_URL to its address.`,
    );
  }
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  const {result} = concurrently(
    [
      {name: 'server', command: 'npm run --silent dev --prefix server'},
      {name: 'metro', command: 'react-native start --no-interactive'},
      {
        name: 'preview',
        command: 'vite --config dev/preview/vite.config.mts --logLevel warn',
      },
    ],
    {killOthersOn: ['success', 'failure'], prefixColors: ['auto']},
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await Promise.all(
    [`${SERVER_URL}/dev/state`, `${METRO_URL}/status`, PREVIEW_URL].map(
      waitUntilReachable,
    ),
  );
  console.log(`
Afterstay is running. Ctrl-C stops it.

  Preview  ${PREVIEW_URL}   <- open this
  Server   ${SERVER_URL}
  Metro    ${METRO_URL}
`);
}

void startDevelopment();
