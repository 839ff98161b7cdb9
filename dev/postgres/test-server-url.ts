/** The PostgreSQL server for tests. The default uses the role from test-role.sql. */
export const TEST_SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://nightjar_test:nightjar_test@127.0.0.1:5432/postgres';
