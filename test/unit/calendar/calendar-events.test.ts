import { range } from 'es-toolkit';

import { DAY_MS } from '@/constants/time';
import { useCalendarProgressStore } from '@/store/calendar-store';
import { setJobs } from '@/store/jobs-store';
import { addServer, removeServer } from '@/store/servers-store';
import { addToCalendar, removeFromCalendar } from '@/sync/calendar/calendar-events';
import { buildJob, buildServer } from '@/test/support/builders';
import { createTestServices } from '@/test/support/test-services';

const NOW = Date.parse('2027-01-08T12:20:00Z');

let services;
let server;

function storeJobs(...overrides) {
  setJobs(server.id, new Map(overrides.map(buildJob).map((job) => [job.name, job])));
}

function addEvents(jobName?, calendarId = 'work') {
  return addToCalendar(services, { server, jobName }, calendarId);
}

function getEvents() {
  return services.calendar.getEvents();
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  services = await createTestServices();
  server = buildServer();
  await addServer(server);
  await services.calendar.requestPermission();
  storeJobs({});
});

afterEach(() => jest.restoreAllMocks());

describe('adding', () => {
  test('writes each fire of the next 30 days', async () => {
    await addEvents('backup');

    const expectedTimes = range(30).map((day) => Date.parse('2027-01-09T03:00:00Z') + day * DAY_MS);
    expect(getEvents().map((event) => event.startsAt)).toEqual(expectedTimes);
  });

  test('writes no command', async () => {
    await addEvents();

    expect(JSON.stringify(getEvents())).not.toContain('run-backup');
  });

  test('keeps 24 fires a day as timed events', async () => {
    storeJobs({ cron: '0 * * * *' });

    await addEvents();

    expect(getEvents()).toHaveLength(720);
  });

  test('writes one all-day summary for 25 fires a day', async () => {
    storeJobs({ cron: '0-4 0-4 * * *' });

    await addEvents();

    expect(getEvents()).toMatchObject([
      {
        title: 'backup: 25 runs a day',
        isAllDay: true,
        startsAt: Date.parse('2027-01-09T00:00:00Z'),
        endsAt: Date.parse('2027-02-07T04:04:00Z'),
      },
    ]);
  });

  test('omits paused times, and disabled and unpredictable jobs', async () => {
    const pause = { since: NOW, until: NOW + 28 * DAY_MS, note: '' };
    storeJobs({ pause }, { name: 'disabled', isEnabled: false }, { name: 'local', timezone: null });

    await addEvents();

    expect(getEvents().map((event) => event.title)).toEqual(['backup', 'backup']);
  });

  test('refuses more than 5,000 events before any write', async () => {
    storeJobs(...range(7).map((index) => ({ name: `job-${index}`, cron: '@hourly' })));

    await expect(addEvents()).rejects.toThrow('MAX_CALENDAR_EVENTS');
    expect(getEvents()).toEqual([]);
  });

  test('is refused in the demo', async () => {
    await addServer(buildServer({ isDemo: true }));

    await expect(addEvents()).rejects.toThrow('demo');
    expect(getEvents()).toEqual([]);
  });

  test('stops on request', async () => {
    const unsubscribe = useCalendarProgressStore.subscribe(({ progress }) => {
      if (progress?.doneCount === 4) progress.stop();
    });

    const result = await addEvents().finally(unsubscribe);

    expect([result.isStopped, getEvents().length]).toEqual([true, 5]);
  });
});

describe('adding again', () => {
  test('writes nothing if nothing changed', async () => {
    storeJobs({}, { name: 'frequent', cron: '* * * * *' });
    await addEvents();

    expect((await addEvents()).writeCount).toBe(0);
  });

  test('does not double a job that was added with its server at the same time', async () => {
    await Promise.all([addEvents(), addEvents('backup')]);

    expect(getEvents()).toHaveLength(30);
  });

  test('replaces the events of a changed schedule', async () => {
    await addEvents();
    storeJobs({ cron: '0 5 1 * *' });

    await addEvents();

    expect(getEvents()).toMatchObject([{ startsAt: Date.parse('2027-02-01T05:00:00Z') }]);
  });

  test('extends the window, keeps past events and replaces the summary', async () => {
    storeJobs({}, { name: 'frequent', cron: '* * * * *' });
    await addEvents();
    jest.spyOn(Date, 'now').mockReturnValue(NOW + 10 * DAY_MS);

    await addEvents();

    expect(getEvents()).toHaveLength(41);
  });

  test('moves the events to a newly chosen calendar', async () => {
    await addEvents();

    await addEvents(undefined, 'personal');

    expect(getEvents().map((event) => event.calendarId)).toEqual(Array(30).fill('personal'));
  });

  test('completes a write that failed halfway', async () => {
    services.calendar.setState({ remainingWriteCount: 10 });
    await expect(addEvents()).rejects.toThrow('Write failed');
    services.calendar.setState({ remainingWriteCount: Infinity });

    await addEvents();

    expect(getEvents()).toHaveLength(30);
  });

  test('recognizes its events after the server is deleted and paired again', async () => {
    await addEvents();
    await removeServer(server.id);
    server = buildServer();
    await addServer(server);
    storeJobs({});

    expect((await addEvents()).writeCount).toBe(0);
  });

  test('recognizes its events after the address changes', async () => {
    await addEvents();
    server = { ...server, baseUrl: 'https://127.0.0.1:9443' };

    expect((await addEvents()).writeCount).toBe(0);
  });
});

describe('removing', () => {
  test('keeps the user’s event with the same title and time', async () => {
    await addEvents();
    await services.calendar.createEvent('work', { ...getEvents()[0], notes: 'Check Nightjar' });

    await removeFromCalendar(services, null);

    expect(getEvents()).toMatchObject([{ notes: 'Check Nightjar' }]);
  });

  test('one job keeps the others', async () => {
    storeJobs({}, { name: 'report', cron: '@monthly' });
    await addEvents();

    await removeFromCalendar(services, { server, jobName: 'backup' });

    expect(getEvents()).toMatchObject([{ title: 'report' }]);
  });

  test('one server keeps the others', async () => {
    await addEvents();

    await removeFromCalendar(services, {
      server: buildServer({ baseUrl: 'https://127.0.0.1:9443' }),
    });

    expect(getEvents()).toHaveLength(30);
  });
});
