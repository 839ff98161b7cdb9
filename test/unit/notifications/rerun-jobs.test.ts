import { setJobs } from '@/store/jobs-store';
import { rerunJobs } from '@/sync/incidents/rerun-jobs';
import { buildJob } from '@/test/support/builders';
import { createPager } from '@/test/support/pager';

test.each([
  [{ isRunning: true }, 'it is already running'],
  [{ ownerPeerName: 'node-a' }, 'node-a owns it'],
  [{ name: 'renamed' }, 'no longer has this job'],
])('"Run all again" sends nothing for a job with %j, and says why', async (overrides, reason) => {
  const { services, server } = await createPager();
  const job = buildJob(overrides);
  setJobs(server.id, new Map([[job.name, job]]));
  const sendRequest = jest.spyOn(services.transport, 'sendRequest');

  expect(await rerunJobs(services, server, ['backup'])).toEqual([
    { jobName: 'backup', outcome: 'not_started', message: expect.stringContaining(reason) },
  ]);
  expect(sendRequest).not.toHaveBeenCalled();
});
