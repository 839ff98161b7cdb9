import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { TEST_TOKENS } from '@/dev/cronstable/test-tokens';
import { nodeTransport } from '@/dev/node-transport';
import { requestJson } from '@/services/transport/request-json';
import { formatFingerprint } from '@/utils/network/fingerprint';

import { expect, test } from '../support/browser-test';
import { createCertificate } from '../support/certificates';
import { createLoopbackClient } from '../support/daemon-clients';
import { getAlertRows } from '../support/inbox';
import { getJobRow, openJob } from '../support/job-navigation';
import {
  getButton,
  getServerCard,
  getVisibleText,
  openServer,
  openTab,
} from '../support/navigation';
import { startNginx } from '../support/nginx';
import {
  addHeader,
  confirmPairing,
  getConnectionBanner,
  getField,
  openManualEntry,
  openServerSettings,
  submitManualEntry,
  trustCertificate,
} from '../support/pairing';
import { startRealDaemon } from '../support/real-daemon';
import { startStubServer } from '../support/stub-server';

async function writeCertificate(certificate) {
  const tls = { cert: test.info().outputPath('cert.pem'), key: test.info().outputPath('key.pem') };
  await writeFile(tls.cert, certificate.cert);
  await writeFile(tls.key, certificate.key);
  return tls;
}

async function startHttpsDaemon(certificate, addCleanup) {
  const config = { web: { tls: await writeCertificate(certificate) } };
  const daemon = await startRealDaemon({ configName: 'network', scheme: 'https', config });
  addCleanup(daemon.close);
  return daemon;
}

async function requestPinned(daemon, certificate, method, requestPath) {
  const { body } = await requestJson(nodeTransport, {
    method,
    url: daemon.url + requestPath,
    headers: { authorization: `Bearer ${daemon.token}` },
    pinnedFingerprint: certificate.fingerprint,
  });
  return body;
}

async function pairOverHttps(page, daemon, certificate, pollSeconds) {
  await submitManualEntry(page, daemon.url, daemon.token);
  await expect(getVisibleText(page, formatFingerprint(certificate.fingerprint))).toBeVisible();
  await trustCertificate(page);
  await confirmPairing(page, { pollSeconds });
}

test('network: a swapped certificate blocks everything until re-pairing', async ({
  page,
  addCleanup,
}) => {
  const [oldCertificate, newCertificate] = [createCertificate(), createCertificate()];
  const daemon = await startHttpsDaemon(oldCertificate, addCleanup);
  const callDaemon = (method, requestPath) =>
    requestPinned(daemon, oldCertificate, method, requestPath);
  const openGate = async () => {
    await openServer(page, { segment: 'Workflows' });
    await getButton(page, /Waiting at release-gate/).click();
  };

  await test.step('pair over self-signed HTTPS, with a failure, a running job and a gate', async () => {
    await callDaemon('POST', '/jobs/send-report/start');
    await callDaemon('POST', '/jobs/sync-files/start');
    const { runKey } = await callDaemon('POST', '/dags/deploy/trigger');
    await expect
      .poll(() => callDaemon('GET', `/dags/deploy/runs/${runKey}`))
      .toMatchObject({ tasks: { 'release-gate': { awaitingApproval: true } } });
    await expect
      .poll(() => callDaemon('GET', '/jobs/send-report'))
      .toMatchObject({ last_run: { outcome: 'failure' } });
    await openManualEntry(page);
    // With a long interval no poll notices the swap, so Approve stays enabled.
    await pairOverHttps(page, daemon, oldCertificate, 300);
    await openJob(page, 'sync-files');
    await getButton(page, /^(Add|Edit) tags/).click();
    await page.getByRole('textbox', { name: 'Your tags' }).fill('storage');
    await getButton(page, 'Save tags').click();
  });

  await test.step('logs, Approve and polls send nothing to the new certificate', async () => {
    await daemon.stop();
    const recorder = await startStubServer({ certificate: newCertificate, port: daemon.port });
    addCleanup(recorder.stop);

    await openGate();
    await getButton(page, 'Approve').click();
    await expect(getVisibleText(page, /^Not sent/)).toBeVisible();
    for (const { fingerprint } of [oldCertificate, newCertificate]) {
      await expect(getConnectionBanner(page)).toContainText(formatFingerprint(fingerprint));
    }
    await openJob(page, 'sync-files');
    await getButton(page, 'Watch live log').click();
    await expect(getVisibleText(page, 'Could not load the log')).toBeVisible();
    expect(recorder.requests).toEqual([]);
    await recorder.stop();
  });

  await test.step('the daemon stays blocked with the new certificate', async () => {
    await writeCertificate(newCertificate);
    await daemon.start();
    await page.goto('/');
    await expect(getServerCard(page)).toContainText('The certificate has changed');
  });

  await test.step('re-pairing keeps alerts and tags, and the gate can be approved', async () => {
    await openServer(page);
    await getButton(page, 'Re-pair').click();
    await pairOverHttps(page, daemon, newCertificate, 1);
    await openTab(page, 'Alerts');
    await expect(getAlertRows(page).filter({ hasText: 'send-report failed' })).toHaveCount(1);
    await openServer(page);
    await expect(getJobRow(page, 'sync-files')).toContainText('#storage');
    await openGate();
    await getButton(page, 'Approve').click();
    await expect(getVisibleText(page, /Approved by Nightjar/).first()).toBeVisible();
  });
});

test('network: jobs and live logs work behind nginx with a sub-path and a header', async ({
  page,
  addCleanup,
}) => {
  const daemon = await startRealDaemon({ configName: 'network' });
  addCleanup(daemon.close);
  const gatewayKey = randomUUID();
  const nginx = await startNginx(`
    location / { return 404; }
    location /ops/cron/ {
      if ($http_x_gateway_key != "${gatewayKey}") { return 403; }
      proxy_pass ${daemon.url}/;
    }`);
  addCleanup(nginx.close);
  await openManualEntry(page);
  await submitManualEntry(page, nginx.url, daemon.token);

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'This is not a scheduler')).toBeVisible();
  await getField(page, 'Address').fill(`${nginx.url}/ops/cron/`);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'A proxy asked for a login')).toBeVisible();
  await addHeader(page, 'X-Gateway-Key', gatewayKey);
  await confirmPairing(page);

  await openJob(page, 'sync-files');
  await getButton(page, 'Run now').click();
  await getButton(page, 'Watch live log').click();
  await expect(getVisibleText(page, /^first line/)).toBeVisible();
  await writeFile(path.join(daemon.directory, 'continue'), '');
  await expect(getVisibleText(page, /^second line/)).toBeVisible();

  await daemon.stop();
  await openServer(page);
  await expect(getConnectionBanner(page)).toContainText(
    'The proxy cannot reach the scheduler (502)',
  );
});

test('network: with the first address stopped, the second takes over', async ({
  page,
  addCleanup,
}) => {
  const certificate = createCertificate();
  const daemon = await startHttpsDaemon(certificate, addCleanup);
  const homeProxy = await startNginx(`location / { proxy_pass ${daemon.url}; }`);
  addCleanup(homeProxy.close);
  await openManualEntry(page);
  await submitManualEntry(page, homeProxy.url, daemon.token);
  await confirmPairing(page);
  await openServerSettings(page);
  await getButton(page, /^Add a second address/).click();
  await getField(page, 'Address').fill(daemon.url);
  await getField(page, 'Address').blur();
  await trustCertificate(page);
  await getButton(page, 'Save').click();
  await getButton(page, /^Second address/).waitFor();
  await openJob(page, 'send-report');

  await homeProxy.close();
  await getButton(page, 'Run now').click();

  await expect(page.getByTestId('job-status')).toContainText('Exited with code 3');
  const { runs } = await requestPinned(daemon, certificate, 'GET', '/jobs/send-report/runs');
  expect(runs).toHaveLength(1);
  await openTab(page, 'Fleet');
  await expect(getServerCard(page)).toHaveCount(1);
});

test('network: the daemon’s refusals are told apart', async ({ page, addCleanup }) => {
  const daemon = await startRealDaemon({ configName: 'network' });
  addCleanup(daemon.close);
  const getProblem = (token) =>
    createLoopbackClient({ url: daemon.url, token })
      .sendJson('POST', '/jobs/send-report/start')
      .catch((error) => error.problem);
  await openManualEntry(page);

  await submitManualEntry(page, JSON.stringify({ v: 1, url: daemon.url, code: '7F3K-Q9' }), '');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'This server takes no pairing codes')).toBeVisible();
  expect(await getProblem(TEST_TOKENS.viewOnly)).toEqual({ kind: 'scope_missing' });
  expect(await getProblem('revoked')).toEqual({ kind: 'token_rejected' });
});
