import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findExecutable } from '@/dev/scripts/find-executable';

import { findFreePort } from './free-port';
import { waitUntil } from './wait-until';

const TEMP_PATH_PREFIXES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Starts the `nginx` on PATH as one process on an ephemeral loopback port. */
export async function startNginx(serverDirectives: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'nightjar-nginx-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = `
    daemon off;
    master_process off;
    pid nginx.pid;
    error_log stderr emerg;
    events {}
    http {
      access_log off;
      ${TEMP_PATH_PREFIXES.map((prefix) => `${prefix}_temp_path ${prefix};`).join('\n')}
      server {
        listen 127.0.0.1:${port};
        ${serverDirectives}
      }
    }`;
  await writeFile(path.join(directory, 'nginx.conf'), config);

  const child = spawn(
    findExecutable('nginx'),
    ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'],
    {
      stdio: 'inherit',
    },
  );
  const exited = once(child, 'exit');
  await waitUntil(() => fetch(url, { method: 'HEAD' }).catch(() => false));

  async function close() {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true, force: true });
  }

  return { url, close };
}
