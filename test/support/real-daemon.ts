import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { merge } from 'es-toolkit';
import { parse, stringify } from 'yaml';

import { TEST_TOKENS } from '@/dev/cronstable/test-tokens';
import { findExecutable } from '@/dev/scripts/find-executable';

import { findFreePort } from './free-port';
import { waitUntil } from './wait-until';

interface RealDaemonOptions {
  /** Names dev/cronstable/<configName>.yaml. */
  configName?: string;
  /** Deep-merged over the config file and the generated `web` and `state` sections. */
  config?: object;
  scheme?: 'http' | 'https';
  hasStateStore?: boolean;
  environment?: Record<string, string>;
}

function isListening(port: number) {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1', () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

async function readConfig(configName?: string) {
  return configName ? parse(await readFile(`dev/cronstable/${configName}.yaml`, 'utf8')) : {};
}

/** Starts the `cronstable` on PATH, on an ephemeral loopback port and in a temporary directory. */
export async function startRealDaemon(options: RealDaemonOptions) {
  const { configName, scheme = 'http', hasStateStore = true, environment } = options;
  const directory = await mkdtemp(path.join(tmpdir(), 'nightjar-daemon-'));
  const configPath = path.join(directory, 'cronstable.yaml');
  const port = await findFreePort();
  const url = `${scheme}://127.0.0.1:${port}`;
  const generatedConfig = {
    web: {
      listen: [url],
      authTokens: [
        { label: 'phone', scopes: ['view', 'control', 'approve'], value: TEST_TOKENS.full },
        { label: 'viewer', scopes: ['view'], value: TEST_TOKENS.viewOnly },
      ],
    },
    ...(hasStateStore && { state: { path: path.join(directory, 'state') } }),
  };
  const config = merge(merge(await readConfig(configName), generatedConfig), options.config ?? {});
  await writeFile(configPath, stringify(config, { aliasDuplicateObjects: false, lineWidth: 0 }));

  let child;
  let output = '';

  async function start() {
    child = spawn(findExecutable('cronstable'), ['-c', configPath], {
      cwd: directory,
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    child.stderr.on('data', (chunk) => (output = (output + chunk).slice(-20_000)));
    await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`cronstable exited at start:\n${output}`);
      return isListening(port);
    }, 180_000);
  }

  /** Uses SIGKILL, because a graceful shutdown waits for running jobs. */
  async function stop() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function close() {
    await stop();
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }

  await start();
  return { url, port, token: TEST_TOKENS.full, directory, start, stop, close };
}
