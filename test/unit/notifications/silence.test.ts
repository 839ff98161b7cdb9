import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { getAlerts } from '@/store/alerts-store';
import { getConnection, updateConnection } from '@/store/connections-store';
import { updateServerPaging } from '@/store/paging-settings-store';
import { recordRelayFailure, recordRelaySuccess } from '@/store/relay-status-store';
import { updateServer } from '@/store/servers-store';
import { createPager, type Pager } from '@/test/support/pager';
import { reloadStores } from '@/test/support/test-services';

const RETRY_DELAY_MS = 30 * SECOND_MS;

let pager: Pager;
beforeEach(async () => {
  pager = await createPager({ pushEnabled: true });
});

function recordPollFailure() {
  const failureCount = getConnection(pager.server.id).failureCount + 1;
  updateConnection(pager.server.id, {
    lastAttemptAt: Date.now(),
    failureCount,
    problem: { kind: 'timeout' },
  });
}

function recordPollSuccess() {
  updateConnection(pager.server.id, { lastAttemptAt: Date.now(), failureCount: 0, problem: null });
}

const recordRelayTimeout = () => recordRelayFailure({ kind: 'timeout' });

/** Fails now, and then after each retry delay until `durationMs` has passed. */
async function failAttempts(durationMs: number, recordFailure = recordPollFailure) {
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += RETRY_DELAY_MS) {
    pager.advanceClock(RETRY_DELAY_MS);
    recordFailure();
    await pager.syncTray();
  }
}

describe.each([
  ['Server out of contact', recordPollFailure, recordPollSuccess],
  ['Relay out of contact', recordRelayTimeout, recordRelaySuccess],
])('%s', (title, recordFailure, recordSuccess) => {
  test('is not reported before five minutes', async () => {
    await failAttempts(4.5 * MINUTE_MS, recordFailure);
    expect(pager.listTitles()).toEqual([]);
  });

  test('is reported once from five minutes on', async () => {
    await failAttempts(5 * MINUTE_MS, recordFailure);
    expect(pager.listTitles()).toEqual([title]);
    await failAttempts(20 * MINUTE_MS, recordFailure);
    expect(pager.tray.getHistory()).toMatchObject([{ title, hasSound: true }]);
  });

  test('is cleared on recovery', async () => {
    await failAttempts(5 * MINUTE_MS, recordFailure);
    recordSuccess();
    await pager.syncTray();
    expect(pager.listTitles()).toEqual([]);
  });

  test('is not reported for failures on both sides of a night asleep', async () => {
    await failAttempts(4 * MINUTE_MS, recordFailure);
    pager.advanceClock(8 * HOUR_MS);
    await failAttempts(2 * MINUTE_MS, recordFailure);
    expect(pager.tray.getHistory()).toEqual([]);
  });

  test('is not reported for two blips with a success between them', async () => {
    await failAttempts(4 * MINUTE_MS, recordFailure);
    recordSuccess();
    await failAttempts(4 * MINUTE_MS, recordFailure);
    expect(pager.tray.getHistory()).toEqual([]);
  });

  test('is reported by the third failed background run', async () => {
    for (const expectedTitles of [[], [], [title]]) {
      pager.advanceClock(15 * MINUTE_MS);
      await reloadStores(pager.services);
      await failAttempts(0, recordFailure);
      expect(pager.listTitles()).toEqual(expectedTitles);
    }
  });
});

test('an offline phone is reported once, and blames neither server nor relay', async () => {
  pager.services.network.setConnected(false);
  await failAttempts(10 * MINUTE_MS, () => {
    recordPollFailure();
    recordRelayTimeout();
  });
  expect(pager.tray.getHistory()).toMatchObject([
    { title: 'This phone is offline', hasSound: true },
  ]);
  expect(getAlerts(pager.server.id)).toEqual([]);
});

test('time offline does not count against the server', async () => {
  pager.services.network.setConnected(false);
  await failAttempts(10 * MINUTE_MS);
  pager.services.network.setConnected(true);
  await failAttempts(MINUTE_MS);
  expect(pager.listTitles()).toEqual([]);
});

test('turning the setting off clears the alert', async () => {
  await failAttempts(5 * MINUTE_MS);
  updateServerPaging(pager.server.id, { isSilenceAlertOn: false });
  await pager.syncTray();
  expect(pager.listTitles()).toEqual([]);
});

describe('a LAN server', () => {
  beforeEach(() => updateServer(pager.server.id, { transport: 'lan' }));

  test('is not reported by default', async () => {
    await failAttempts(10 * MINUTE_MS);
    expect(pager.listTitles()).toEqual([]);
  });

  test('is reported if the user asks for it', async () => {
    updateServerPaging(pager.server.id, { isSilenceAlertOn: true });
    await failAttempts(5 * MINUTE_MS);
    expect(pager.listTitles()).toEqual(['Server out of contact']);
  });

  test('is reported by default if it also has a mesh address', async () => {
    await updateServer(pager.server.id, {
      secondaryAddress: {
        baseUrl: 'http://100.64.0.1',
        transport: 'mesh',
        certFingerprint: null,
        headersRef: null,
      },
    });
    await failAttempts(5 * MINUTE_MS);
    expect(pager.listTitles()).toEqual(['Server out of contact']);
  });

  test('does not have its LAN relay reported by default', async () => {
    pager.services.configuredRelayUrl = 'http://192.168.1.20:8787';
    await failAttempts(10 * MINUTE_MS, recordRelayTimeout);
    expect(pager.listTitles()).toEqual([]);
  });
});
