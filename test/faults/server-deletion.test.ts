import { getAllAlerts } from '@/store/alerts-store';
import { flushRecords } from '@/store/persistence/records';
import { deleteServer } from '@/sync/pairing/edit-server';
import { pollServer } from '@/sync/polling/poll-server';

import { createRegisteredHarness } from '../support/push-harness';

test.each(['/jobs', '/runs', '/dags'])(
  'a server deleted during the request for %s leaves nothing behind',
  async (pathSuffix) => {
    const { services, daemon, server } = await createRegisteredHarness();
    const { sendRequest } = services.transport;
    const spy = jest
      .spyOn(services.transport, 'sendRequest')
      .mockImplementation(async (request) => {
        const response = await sendRequest(request);
        if (request.url.endsWith(pathSuffix)) await deleteServer(services, server);
        return response;
      });
    daemon.failRun('send-invoices');

    await pollServer(services, server.id);
    await flushRecords();
    spy.mockRestore();

    const storedEntries = [...services.keyValueStore.entries, ...services.secureStore.entries];
    expect(storedEntries.flat().filter((text) => text.includes(server.id))).toEqual([]);
    expect(getAllAlerts()).toEqual([]);
    expect(await services.notifications.listShownNotifications()).toEqual([]);
  },
);
