import path from 'node:path';

const API_PORT = process.env.API_PORT ?? '8090';
const METRO_PORT = process.env.METRO_PORT ?? '8091';
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';
const E2E_DATABASE = process.env.E2E_DATABASE ?? 'octavo_e2e';

// The first start compiles the server and seeds the database.
const START_TIMEOUT_MS = 600_000;

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${METRO_PORT}`;

/** The tests use DATABASE_URL's server, but never its database. */
export function buildDatabaseUrl(databaseName) {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

export const E2E_DATABASE_URL = buildDatabaseUrl(E2E_DATABASE);

/** Playwright's `webServer` setting. Servers that already listen on these ports are reused. */
export const webServers = [
  {
    command: 'npm run dev:server',
    url: `${API_URL}/readyz`,
    env: {
      DATABASE_POOL_SIZE: '4',
      DATABASE_URL: E2E_DATABASE_URL,
      LISTEN_ADDRESS: `127.0.0.1:${API_PORT}`,
      LOG_LEVEL: 'error',
      // The screenshot scenes share one sample account.
      REQUESTS_PER_MINUTE: '100000',
    },
  },
  {
    command: `npm start --workspace dev -- --port ${METRO_PORT}`,
    url: `${APP_URL}/status`,
    env: { EXPO_PUBLIC_API_URL: API_URL },
  },
].map((server) => ({
  ...server,
  cwd: ROOT_DIRECTORY,
  reuseExistingServer: true,
  timeout: START_TIMEOUT_MS,
}));
