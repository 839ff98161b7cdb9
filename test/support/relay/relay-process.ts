import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from '../wait-until';

export const PRODUCTION_ENTRY = 'relay/src/main.ts';
const SETTABLE_CLOCK_ENTRY = 'test/support/relay/settable-clock-main.ts';

/** Builds the relay into a temporary directory, outside the checkout. */
export async function buildRelay(entry = SETTABLE_CLOCK_ENTRY) {
  const directory = await mkdtemp(path.join(tmpdir(), 'nightjar-relay-'));
  const buildArguments = ['relay/build.mjs', '--entry', entry, '--outdir', directory];
  await promisify(execFile)(process.execPath, buildArguments);
  return { directory, remove: () => rm(directory, { recursive: true, force: true }) };
}

/** Runs a built relay on an ephemeral loopback port, which it keeps across restarts. */
export async function startRelayProcess(directory: string, environment: Record<string, string>) {
  let child: ChildProcess;
  let log = '';
  let port = '0';
  let isRunning = false;

  async function start() {
    const logOffset = log.length;
    const findUrl = () => /"url":"([^"]+)"/.exec(log.slice(logOffset))?.[1];
    child = spawn(process.execPath, ['relay.mjs'], {
      cwd: directory,
      env: { NODE_ENV: 'production', PORT: port, ...environment },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    isRunning = true;
    child.on('close', () => (isRunning = false));
    child.stdout.on('data', (chunk) => (log += chunk));
    child.stderr.on('data', (chunk) => (log += chunk));
    await waitUntil(() => {
      if (!isRunning) throw new Error(`The relay exited at start:\n${log.slice(logOffset)}`);
      return findUrl();
    }, 60_000);
    port = new URL(findUrl()).port;
  }

  /** Returns the exit code, which is null if `signal` killed the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (isRunning) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child.exitCode;
  }

  await start();
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    alertsUrl: `${url}/v1/alerts`,
    start,
    stop,
    getLog: () => log,
    getPid: () => child.pid,
    /** Stops the relay's clock at `time`, until the next call or restart. */
    async setTime(time: number) {
      child.send(time);
      await once(child, 'message');
    },
  };
}
