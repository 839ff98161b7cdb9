import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCertificate } from './certificates';
import { requestDaemon } from './daemon-request';
import { findFreePort } from './free-port';
import { startRealDaemon } from './real-daemon';
import { waitUntil } from './wait-until';

/** The lowest name becomes the leader. */
const NODE_NAMES = ['node-a', 'node-b', 'node-c'];
const ELECTION_TIMEOUT_MS = 60_000;

/** Gossip needs mutual TLS. One self-signed certificate serves as the CA and as every node's own. */
async function writeTlsFiles(directory: string) {
  const { key, cert } = createCertificate();
  const certPath = path.join(directory, 'node.pem');
  const keyPath = path.join(directory, 'node.key');
  await Promise.all([writeFile(certPath, cert), writeFile(keyPath, key)]);
  return { ca: certPath, cert: certPath, key: keyPath };
}

async function hasElectedLeader(daemon) {
  const { leader, peers } = await requestDaemon(daemon, 'GET', '/cluster');
  return leader === NODE_NAMES[0] && peers.every(({ status }) => status === 'agreed');
}

/** Starts three cronstable nodes on loopback, and returns them once they agree. The first leads. */
export async function startRealCluster(addCleanup: (cleanup: () => unknown) => void) {
  const directory = await mkdtemp(path.join(tmpdir(), 'nightjar-cluster-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const tls = await writeTlsFiles(directory);
  const hosts = await Promise.all(NODE_NAMES.map(async () => `127.0.0.1:${await findFreePort()}`));

  const daemons = await Promise.all(
    NODE_NAMES.map(async (nodeName, nodeIndex) => {
      const listen = hosts[nodeIndex];
      const peers = hosts.filter((host) => host !== listen).map((host) => ({ host }));
      const daemon = await startRealDaemon({
        configName: 'cluster',
        config: { cluster: { nodeName, listen, peers, tls } },
      });
      addCleanup(daemon.close);
      return daemon;
    }),
  );
  for (const daemon of daemons)
    await waitUntil(() => hasElectedLeader(daemon), ELECTION_TIMEOUT_MS);
  return daemons;
}
