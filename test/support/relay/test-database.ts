import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { TEST_SERVER_URL } from '@/dev/postgres/test-server-url';

import { waitUntil } from '../wait-until';

async function runQuery(connectionString: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 30_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the test server. */
export async function createTestDatabase(serverUrl = TEST_SERVER_URL) {
  const name = `nightjar_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(serverUrl);
  url.pathname = name;

  await runQuery(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0`).catch((error) => {
    throw new Error(
      `These tests need PostgreSQL, and cannot create a database at ${url.host} ` +
        `(${error.message || error.code}). Start the local server that README.md describes, ` +
        'or set DATABASE_URL.',
    );
  });

  const query = (text: string, values?: unknown[]) => runQuery(url.href, text, values);

  return {
    url: url.href,
    query,
    /** Returns every row of every table as text. */
    async dump(): Promise<string> {
      const [row] = await query(`SELECT schema_to_xml('public', true, false, '')::text AS dump`);
      return row.dump;
    },
    async drop() {
      await runQuery(
        serverUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user`,
        [name],
      );
      await runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name}`);
    },
  };
}

/** Locks every device's row, which blocks the relay's commits until `release`. */
export async function lockDevices(connectionString: string) {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query('BEGIN; SELECT FROM devices FOR UPDATE');
  const blockedLocksSql =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';

  return {
    waitForBlockedQuery: () =>
      waitUntil(async () => (await client.query(blockedLocksSql)).rowCount),
    release: () => client.end(),
  };
}
