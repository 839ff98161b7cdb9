import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { runExpo } from './run-expo';

const OUTPUT_DIRECTORY = '.cache/native-export';

/** Returns the bundle's source paths, relative to the project and with a leading slash. */
function readBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

describe('production bundles', () => {
  before(() => {
    // The Hermes compiler has no build for Linux on Arm.
    const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
    runExpo([
      ...['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
      ...['--output-dir', OUTPUT_DIRECTORY],
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ]);
  });

  for (const platform of ['ios', 'android']) {
    it(`${platform} contains the production entry and the routes`, () => {
      const sources = readBundleSources(platform);
      assert.ok(sources.includes('/index.ts'));
      assert.ok(sources.includes('/app/_layout.tsx'));
    });

    it(`${platform} contains no file from dev/, test/, bench/ or relay/`, () => {
      const forbiddenSources = readBundleSources(platform).filter((source) =>
        /^\/(dev|test|bench|relay)\//.test(source),
      );
      assert.deepEqual(forbiddenSources, []);
    });
  }
});
