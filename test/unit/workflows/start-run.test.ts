import { RequestError } from '@/services/transport/request-error';
import { manualStartsStore } from '@/store/manual-starts-store';
import { triggerWorkflow } from '@/sync/workflows/start-run';

import { pairWithFakeDaemon } from './paired-daemon';
import { readRecording } from '../../support/recordings';

test('a trigger is remembered as a start from this phone', async () => {
  const { daemon, services, server } = await pairWithFakeDaemon();

  const result = await triggerWorkflow(services, server, 'etl', {});

  const [{ runKey }] = daemon.state.workflows.get('etl').runs;
  expect(result).toEqual({ outcome: 'started', runKey });
  expect(manualStartsStore.getValue(server.id)).toMatchObject([{ workflowName: 'etl', runKey }]);
});

test('a trigger whose reply is lost is unconfirmed and not repeated', async () => {
  const { daemon, services, server, interceptPosts } = await pairWithFakeDaemon();
  interceptPosts(async (sendRequest) => {
    await sendRequest();
    throw new RequestError({ kind: 'connection_lost' });
  });

  expect((await triggerWorkflow(services, server, 'etl', {})).outcome).toBe('unconfirmed');
  expect(daemon.listRequests('POST')).toHaveLength(1);
});

test.each([
  ['dag-trigger-403', {}, '“control” scope'],
  ['dag-trigger-403', { target: 'prod' }, '“params” scope'],
  ['dag-trigger-404', {}, 'no longer has it'],
])('the refusal %s with the parameters %j names its cause', async (name, values, cause) => {
  const { daemon, services, server } = await pairWithFakeDaemon();
  const { status, body } = readRecording(name).response;
  daemon.overrideReply('POST', /trigger$/, { status, body });

  expect(await triggerWorkflow(services, server, 'etl', values)).toEqual({
    outcome: 'not_started',
    message: expect.stringContaining(cause),
  });
});

test.each([
  ['the demo', { isDemo: true }, 'etl'],
  ['a name that resolves to another path', {}, '..'],
])('%s sends no request', async (_, serverOverrides, workflowName) => {
  const { daemon, services, server } = await pairWithFakeDaemon();

  const result = await triggerWorkflow(
    services,
    { ...server, ...serverOverrides },
    workflowName,
    {},
  );

  expect(result.outcome).toBe('not_started');
  expect(daemon.listRequests('POST')).toEqual([]);
});
