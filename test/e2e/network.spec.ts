import { formatFingerprint } from '@/utils/network/fingerprint';

import { createCertificate } from '../support/certificates';
import { expect, test } from '../support/fake-daemon-test';
import { getButton, getServerCard, getVisibleText, openServer } from '../support/navigation';
import {
  encodePairingFragment,
  getConnectionBanner,
  pairServer,
  submitManualEntry,
} from '../support/pairing';
import { startStubServer } from '../support/stub-server';

test('network: the fingerprint in a pairing code is checked before the token is sent', async ({
  page,
  addCleanup,
}) => {
  const [expected, presented] = [createCertificate(), createCertificate()];
  const stub = await startStubServer({ certificate: presented });
  addCleanup(stub.stop);
  const fp = `sha256:${expected.fingerprint.toUpperCase()}`;
  await page.goto(`/pair#${encodePairingFragment({ v: 1, url: stub.url, token: stub.token, fp })}`);
  await expect(getVisibleText(page, formatFingerprint(expected.fingerprint))).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, formatFingerprint(presented.fingerprint))).toBeVisible();
  expect(stub.requests).toEqual([]);
  stub.httpServer.setSecureContext(expected);
  await getButton(page, 'Save').click();
  await expect(getServerCard(page)).toContainText('Last updated');
});

test('network: the banner names each obstacle, and goes once it is removed', async ({
  page,
  context,
  daemon,
}) => {
  await pairServer(page, daemon);
  await openServer(page);
  const banner = getConnectionBanner(page);
  const obstacles = [
    ['No network connection', () => context.setOffline(true), () => context.setOffline(false)],
    ['Connection refused', () => daemon.stop(), () => daemon.start()],
    ['This is not a scheduler', () => daemon.setFault('html'), () => daemon.setFault(null)],
  ];

  for (const [title, addObstacle, removeObstacle] of obstacles) {
    await addObstacle();
    await expect(banner).toContainText(title);
    await expect(banner).toContainText('Last updated');
    await removeObstacle();
    await expect(banner).toHaveCount(0);
  }
});

test('network: a revoked token offers re-pairing, which restores the server', async ({
  page,
  daemon,
}) => {
  await pairServer(page, daemon);
  await openServer(page);

  daemon.revokeAllTokens();
  await expect(getConnectionBanner(page)).toContainText('The access token was refused');
  await getButton(page, 'Re-pair').click();
  await submitManualEntry(page, daemon.url, daemon.code);
  await getButton(page, 'Save').click();

  await expect(getServerCard(page, 'Production').getByText('OK', { exact: true })).toBeVisible();
});
