import { expect, test } from '../support/fake-daemon-test';
import { openJob } from '../support/job-navigation';
import { getButton, getServerCard, getVisibleText, openTab } from '../support/navigation';
import {
  encodePairingFragment,
  getField,
  openManualEntry,
  openServerSettings,
  pairServer,
  submitManualEntry,
} from '../support/pairing';

const UNSAVED_URL = 'http://127.0.0.1:1';

function setStoreState(page, changes) {
  return page.evaluate((state) => globalThis.nightjar.entitlements.setState(state), changes);
}

/** The app asks the store again each time it returns to the foreground. */
function reopenApp(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

async function openPaywall(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Nightjar Pro/).click();
}

test.beforeEach(({ page, daemon }) => pairServer(page, daemon, { pollSeconds: 30 }));

test('pro: manual entry of a second server opens the Paywall', async ({ page }) => {
  await openManualEntry(page);

  await submitManualEntry(page, UNSAVED_URL, 'token');

  await expect(getVisibleText(page, 'A second server needs Pro')).toBeVisible();
});

test('pro: a link to a second server opens the Paywall', async ({ page }) => {
  await page.goto(`/pair#${encodePairingFragment({ v: 1, url: UNSAVED_URL, token: 'token' })}`);

  await expect(getVisibleText(page, 'A second server needs Pro')).toBeVisible();
});

test('pro: re-pairing at a new address needs no Pro', async ({ page, startDaemon }) => {
  const movedDaemon = await startDaemon({});
  await openServerSettings(page);
  await getButton(page, /^Re-pair this server/).click();

  await submitManualEntry(page, movedDaemon.url, movedDaemon.code);
  await getButton(page, 'Save').click();

  await expect.poll(() => movedDaemon.listRequests('POST', '/pair')).toHaveLength(1);
});

test('pro: Save stops an address changed to a second server, and resumes with Pro', async ({
  page,
  daemon,
  startDaemon,
}) => {
  const secondDaemon = await startDaemon({});
  await openManualEntry(page);
  await submitManualEntry(page, daemon.url, secondDaemon.code);
  await getField(page, 'Address').fill(secondDaemon.url);
  await getButton(page, 'Save').click();

  await getButton(page, 'Buy Pro').click();

  await expect(getServerCard(page).filter({ visible: true })).toHaveCount(2);
});

for (const [outcome, state, expectedText] of [
  ['cancelled', { purchaseOutcome: 'cancelled' }, 'Purchase cancelled'],
  ['pending', { purchaseOutcome: 'pending' }, 'Purchase pending'],
  ['failed', { isReachable: false }, 'The store did not complete the request'],
] as const) {
  test(`pro: a ${outcome} purchase is explained`, async ({ page }) => {
    await setStoreState(page, state);
    await openPaywall(page);

    await getButton(page, 'Buy Pro').click();

    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

test('pro: Restore in Settings activates an earlier purchase', async ({ page }) => {
  await setStoreState(page, { hasRestorablePurchase: true });
  await openTab(page, 'Settings');

  await getButton(page, 'Restore purchase').click();

  await expect(getButton(page, 'Nightjar Pro Active')).toBeVisible();
});

test.describe('with two servers', () => {
  test.beforeEach(async ({ page, startDaemon }) => {
    await openPaywall(page);
    await getButton(page, 'Buy Pro').click();
    await getButton(page, 'Nightjar Pro Active').waitFor();
    await pairServer(page, await startDaemon({}), { name: 'Staging', pollSeconds: 30 });
  });

  test('pro: after a lapse the extra server is read-only', async ({ page }) => {
    await setStoreState(page, { pro: false });
    await reopenApp(page);

    await openJob(page, 'backup-db', { serverName: 'Staging' });

    await expect(getButton(page, 'Run now')).toBeDisabled();
    await expect(getVisibleText(page, 'Read-only without Pro')).toBeVisible();
  });

  test('pro: an unreachable store is not a lapse', async ({ page }) => {
    await setStoreState(page, { pro: false, isReachable: false });
    await reopenApp(page);

    await openJob(page, 'backup-db', { serverName: 'Staging' });

    await expect(getButton(page, 'Run now')).toBeEnabled();
  });
});
