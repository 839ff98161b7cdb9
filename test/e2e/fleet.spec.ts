import { expect, test } from '../support/fake-daemon-test';
import { getJobRow } from '../support/job-navigation';
import { getServerCard, getVisibleText, openServer, openTab } from '../support/navigation';
import { pairServer } from '../support/pairing';

test.beforeEach(({ page, daemon }) => pairServer(page, daemon));

test('acceptance 6: with push off, a failed job shows as failed and reaches the inbox', async ({
  page,
  daemon,
}) => {
  await openServer(page);
  await expect(getJobRow(page, 'send-invoices')).toContainText('Idle');

  daemon.failRun('send-invoices');

  await expect(getJobRow(page, 'send-invoices')).toContainText('Failed');
  await openTab(page, 'Alerts');
  await expect(getVisibleText(page, 'send-invoices failed')).toHaveCount(1);
});

test('the server card counts failed, running and late jobs', async ({ page, daemon }) => {
  daemon.failRun('send-invoices');
  daemon.startRun('reindex');
  daemon.setBreach('backup-db', 'late');

  await expect(getServerCard(page)).toContainText(/Degraded.*1 failed.*1 running.*1 late/);
});

test('a stopped server is unreachable and keeps its data after a restart', async ({
  page,
  daemon,
}) => {
  await expect(getServerCard(page)).toContainText('OK');
  await daemon.stop();
  await expect(getServerCard(page)).toContainText('Unreachable');

  await page.reload();

  await expect(getServerCard(page)).toContainText(/Unreachable.*3 jobs · Last updated/s);
});

test('a server that answers again recovers', async ({ page, daemon }) => {
  daemon.setFault(503);
  await expect(getServerCard(page)).toContainText('Down');

  daemon.setFault(null);

  await expect(getServerCard(page)).toContainText('OK');
});

test('a malformed job makes the view partial', async ({ page, daemon }) => {
  daemon.overrideReply('GET', '/jobs', { status: 200, body: [{ name: 'odd', history: 7 }] });

  await expect(getServerCard(page)).toContainText('Partial view. 1 job could not be read.');
});
