import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { JobsBoard } from '@/components/jobs/jobs-board';
import { createQueryClient } from '@/contexts/query-client';
import { ServicesContext } from '@/contexts/services-context';
import { useClockValue } from '@/hooks/use-now';
import { updateConnection } from '@/store/connections-store';
import { addServer } from '@/store/servers-store';
import { storeJobs } from '@/sync/polling/store-jobs';

import { buildJob, buildServer } from '../support/builders';
import { createTestServices } from '../support/test-services';

// A hook runs on every render, even if the React Compiler reuses the row's elements.
jest.mock('@/hooks/use-now', () => ({ useClockValue: jest.fn((selectValue) => selectValue(0)) }));

const CLOCK_HOOKS_PER_ROW = 2;
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const server = buildServer();

const buildJobs = () => range(5000).map((index) => buildJob({ name: `job-${index}` }));

function countRowRenders() {
  const rowCalls = useClockValue.mock.calls.filter(([, serverId]) => serverId === server.id);
  return rowCalls.length / CLOCK_HOOKS_PER_ROW;
}

function applyPoll(jobs) {
  return act(async () => {
    storeJobs(server.id, jobs);
    updateConnection(server.id, { lastSeenAt: Date.now() });
  });
}

beforeEach(async () => {
  const services = await createTestServices();
  await addServer(server);
  storeJobs(server.id, buildJobs());
  jest.useFakeTimers();
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={createQueryClient(services.lifecycle)}>
        <SafeAreaInsetsContext value={INSETS}>
          <BottomSheetModalProvider>
            <JobsBoard server={server} />
          </BottomSheetModalProvider>
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  useClockValue.mockClear();
});

afterEach(() => jest.useRealTimers());

test('mounts only the visible rows of 5,000 jobs', () => {
  expect(screen.getAllByTestId('job-row').length).toBeLessThan(20);
});

test('an unchanged poll re-renders no row', async () => {
  await applyPoll(buildJobs());
  expect(countRowRenders()).toBe(0);
});

test('a changed job re-renders only its row', async () => {
  await applyPoll([buildJob({ name: 'job-0', nextRunAt: 60_000 }), ...buildJobs().slice(1)]);
  expect(countRowRenders()).toBe(1);
});
