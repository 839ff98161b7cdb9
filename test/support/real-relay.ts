import { buildRelay, startRelayProcess } from './relay/relay-process';
import { createTestDatabase } from './relay/test-database';

type Environment = Record<string, string>;

/** Starts the relay as a child process on a database of its own. `environment` holds settings. */
export async function startRelay(environment: Environment = {}) {
  const database = await createTestDatabase();
  const build = await buildRelay();
  const instances = [];

  /** Starts another instance on the same database. */
  async function addInstance(overrides: Environment = {}) {
    const instance = await startRelayProcess(build.directory, {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      ...environment,
      ...overrides,
    });
    instances.push(instance);
    return instance;
  }

  /** Sets the month's counted alerts for every registered device. */
  async function setAlertCount(count: number) {
    await database.query(
      `WITH updated AS (UPDATE devices SET metered_count = $1, version = version + 1 RETURNING *)
       SELECT pg_notify(instance_id, id::text) FROM updated WHERE instance_id IS NOT NULL`,
      [count],
    );
  }

  async function close() {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await Promise.all([database.drop(), build.remove()]);
  }

  const firstInstance = await addInstance().catch(async (error) => {
    await close();
    throw error;
  });
  return {
    ...firstInstance,
    databaseUrl: database.url,
    queryDatabase: database.query,
    dumpDatabase: database.dump,
    setAlertCount,
    addInstance,
    close,
  };
}

export type RealRelay = Awaited<ReturnType<typeof startRelay>>;
