import { range } from 'es-toolkit';

import { expect, test } from '../support/fake-daemon-test';
import { getRunRows, openJob } from '../support/job-navigation';
import { getLogLine, getLogLines, getLogStatus } from '../support/log-view';
import { getButton, getVisibleText } from '../support/navigation';
import { pairServer } from '../support/pairing';

const JOB = 'backup-db';

const buildLines = (start, end) => range(start, end).map((index) => `row ${index}`);
const getFocusedLine = (page) => page.getByTestId('log-line-focused');

async function openLiveLog(page, daemon, lines) {
  daemon.startRun(JOB, { lines });
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openJob(page, JOB);
  await getButton(page, 'Watch live log').click();
  await expect(getLogStatus(page)).toHaveText('Live');
}

for (const [transport, hasExtras] of [
  ['server-sent events', false],
  ['a WebSocket', true],
]) {
  test(`acceptance 11: new lines appear over ${transport}, across a reconnect`, async ({
    page,
    startDaemon,
  }) => {
    const daemon = await startDaemon({ hasExtras });
    await openLiveLog(page, daemon, ['tick']);
    daemon.appendLog(JOB, ['tick']);
    await expect(getLogLines(page)).toHaveText(['tick', 'tick']);

    daemon.dropConnections();
    daemon.finishRun(JOB, { lines: ['done'] });
    await expect(page.getByTestId('run-headline')).toContainText(/Succeeded.*Exit code 0 · Took/);
    await expect(getLogLines(page)).toHaveText(['tick', 'tick', 'done']);
  });
}

test('a paused log stays in place, and follows again on request', async ({ page, daemon }) => {
  await openLiveLog(page, daemon, buildLines(0, 300));
  await expect(getLogLine(page, 'row 299')).toBeInViewport();
  await getButton(page, 'Pause log').click();
  daemon.appendLog(JOB, buildLines(300, 6300));

  await expect(getButton(page, 'Show 6,000 new lines')).toBeVisible();
  await expect(getLogLine(page, 'row 290')).toBeInViewport();
  await getButton(page, 'Show 6,000 new lines').click();
  await expect(getLogLine(page, 'row 6299')).toBeInViewport();
  await expect(getLogStatus(page)).toHaveText('Live');
});

test('scrolling up pauses the log', async ({ page, daemon }) => {
  await openLiveLog(page, daemon, buildLines(0, 900));
  await getLogLine(page, 'row 890').hover();
  await page.mouse.wheel(0, -360);

  await expect(getLogStatus(page)).toHaveText('Log paused');
  await expect(getLogLine(page, 'row 872')).toBeInViewport();
});

test('search steps to the next and previous match', async ({ page, daemon }) => {
  await openLiveLog(page, daemon, [
    'Needle one',
    ...buildLines(0, 400),
    'needle two',
    ...buildLines(400, 800),
    'needle three',
  ]);
  await getButton(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search the log' }).fill('NEEDLE');
  await expect(getVisibleText(page, '1 of 3')).toBeVisible();

  for (const [button, expected] of [
    ['Next match', 'needle two'],
    ['Previous match', 'Needle one'],
    ['Previous match', 'needle three'],
  ]) {
    await getButton(page, button).click();
    await expect(getFocusedLine(page)).toHaveText(expected);
    await expect(getFocusedLine(page)).toBeInViewport();
  }
});

test('colors, progress lines and stderr are drawn, and copy as plain text', async ({
  page,
  context,
  daemon,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLiveLog(page, daemon, [
    '\x1b[32mOK\x1b[0m dump',
    '10%\r100%',
    { stream: 'stderr', line: 'low disk' },
  ]);
  await expect(getLogLine(page, 'OK')).toHaveCSS('color', 'rgb(61, 220, 132)');
  await expect(page.getByTestId('log-line-stderr')).toHaveText('low disk');

  await getButton(page, 'Copy log').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('OK dump\n100%\nlow disk');
});

test('older lines load on demand', async ({ page, daemon }) => {
  await openLiveLog(page, daemon, buildLines(0, 1500));
  await getButton(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search the log' }).fill('row 500');
  await expect(getFocusedLine(page)).toBeInViewport();
  await getButton(page, 'Load older lines').click();

  await expect(getLogLine(page, 'row 499')).toBeInViewport();
});

test('a replaced log says so, and does not show the later run', async ({ page, startDaemon }) => {
  const daemon = await startDaemon({ hasExtras: false });
  daemon.finishRun(JOB, { lines: ['later run'] });
  await pairServer(page, daemon, { pollSeconds: 30 });
  await openJob(page, JOB);
  await getRunRows(page).nth(1).click();

  await expect(page.getByRole('heading', { name: 'The log is gone' })).toBeVisible();
  await expect(page.getByText('later run')).toHaveCount(0);
});

test('on-call 3: a kept log is readable offline, with its first error, changes and summary', async ({
  page,
  startDaemon,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => void (globalThis.sharedText = text);
  });
  const daemon = await startDaemon({ hasExtras: false });
  await pairServer(page, daemon);
  await openJob(page, JOB);
  const keptRows = getRunRows(page).filter({ hasText: 'Log kept' });
  daemon.failRun(JOB, {
    lines: ['01:00:00 start', '01:00:01 ERROR disk full', ...buildLines(0, 150)],
  });
  await expect(keptRows).toHaveCount(1);
  daemon.finishRun(JOB, { lines: ['02:00:00 start', ...buildLines(0, 150), 'uploaded'] });
  await expect(keptRows).toHaveCount(2);
  await keptRows.last().click();
  await expect(getLogLine(page, 'row 149')).toBeInViewport();
  await daemon.stop();
  await page.reload();

  await expect(getLogStatus(page)).toHaveText('Kept on this phone');
  await getButton(page, 'First error').click();
  await expect(getFocusedLine(page)).toHaveText('01:00:01 ERROR disk full');
  await expect(getFocusedLine(page)).toBeInViewport();

  await page.getByRole('tab', { name: 'Changes' }).click();
  await expect(page.getByTestId(/^diff-(added|removed)/)).toHaveText([
    '+ 01:00:01 ERROR disk full',
    '− uploaded',
  ]);

  await getButton(page, 'Share summary').click();
  await expect
    .poll(() => page.evaluate(() => globalThis.sharedText))
    .toMatch(
      /^backup-db on Production: Exited with code 1\n[^]*First error: 01:00:01 ERROR disk full/,
    );
});
