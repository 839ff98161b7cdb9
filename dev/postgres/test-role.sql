-- The login that tests use on a local PostgreSQL server to create and drop their own databases.
SELECT 'CREATE ROLE nightjar_test LOGIN CREATEDB PASSWORD ''nightjar_test'''
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'nightjar_test')
\gexec
