// Bundles the relay and its dependencies into a directory that needs only Node to run.
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { build } from 'esbuild';

const resolvePath = (relativePath) => path.join(import.meta.dirname, relativePath);

const { values: options } = parseArgs({
  options: {
    entry: { type: 'string', default: resolvePath('src/main.ts') },
    outdir: { type: 'string', default: resolvePath('dist') },
  },
});

await build({
  entryPoints: [options.entry],
  outfile: path.join(options.outdir, 'relay.mjs'),
  tsconfig: resolvePath('tsconfig.json'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Bundled CommonJS packages load Node's built-in modules with require().
  banner: {
    js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`,
  },
});

const migrationsDirectory = path.join(options.outdir, 'migrations');
await rm(migrationsDirectory, { recursive: true, force: true });
await cp(resolvePath('src/database/migrations'), migrationsDirectory, { recursive: true });
