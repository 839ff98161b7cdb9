import { range } from 'es-toolkit';

import { setUpRelay } from '../support/relay/jest-relay';
import { postAlert, requestJson, runTasks } from '../support/relay/post-alerts';
import { HANDLE_ID, openSocket, registerDevice } from '../support/relay/test-device';

const relay = setUpRelay({ LOG_LEVEL: 'debug' });
let device;

beforeEach(async () => {
  device = await registerDevice(relay);
});

describe('handles', () => {
  test('a repeated registration keeps the handle and the backlog', async () => {
    await postAlert(relay, device.handle);

    const replies = await runTasks(5, 5, () => device.register());

    const expectedReply = { handles: [{ handleId: HANDLE_ID, handle: device.handle }] };
    expect(replies).toMatchObject(Array(5).fill(expectedReply));
    expect(await device.fetchAlerts()).toHaveLength(1);
  });

  test('a delivery names the handle that it came through', async () => {
    const { handles } = await device.register({ handleIds: ['first', 'second'] });

    await postAlert(relay, handles[1].handle);

    expect(await device.fetchAlerts()).toMatchObject([{ handleId: 'second' }]);
  });

  test('another device gets another handle for the same handle id', async () => {
    expect((await registerDevice(relay)).handle).not.toBe(device.handle);
  });

  test('a revoked handle is refused, also right after an accepted post', async () => {
    await postAlert(relay, device.handle);
    await device.register({ handleIds: ['other'] });

    const { status, body } = await postAlert(relay, device.handle);

    expect([status, body.error]).toEqual([404, 'unknown-handle']);
  });

  test("revoking a handle deletes its alerts and keeps the others'", async () => {
    const { handles } = await device.register({ handleIds: ['kept', 'revoked'] });
    for (const { handle } of handles) await postAlert(relay, handle);

    await device.register({ handleIds: ['kept'] });

    expect(await device.fetchAlerts()).toMatchObject([{ handleId: 'kept' }]);
  });

  test("revoking every handle does not reset the month's count", async () => {
    await postAlert(relay, device.handle);
    await device.register({ handleIds: [] });

    expect((await device.register()).quota.count).toBe(1);
  });

  test('a forgotten device gets its handle back by registering again', async () => {
    await postAlert(relay, device.handle);
    await relay.queryDatabase('DELETE FROM devices');
    expect((await device.sendRequest('GET', '/v1/backlog')).status).toBe(401);

    await device.register();

    expect((await postAlert(relay, device.handle)).status).toBe(202);
    expect(await device.fetchAlerts()).toHaveLength(1);
  });

  test.each([
    ["a server's address", ['https://scheduler.example']],
    ['201 handles', range(201).map(String)],
  ])('refuses %s and keeps the registered handle', async (_, handleIds) => {
    const { status } = await device.sendRequest('PUT', '/v1/device', { handleIds });

    expect(status).toBe(400);
    expect((await postAlert(relay, device.handle)).status).toBe(202);
  });
});

describe('access', () => {
  const sendWithHandle = (method, path, body?) =>
    requestJson(relay.url + path, method, body, { authorization: `Bearer ${device.handle}` });

  test.each([
    ['GET', '/v1/backlog', undefined],
    ['POST', '/v1/acks', { ids: ['1'] }],
  ])('a handle is no credential for %s %s', async (method, path, body) => {
    expect((await sendWithHandle(method, path, body)).status).toBe(401);
  });

  test('a handle cannot open the socket', async () => {
    await expect(openSocket(relay, device.handle)).rejects.toThrow('401');
  });

  test('a handle cannot revoke itself', async () => {
    await sendWithHandle('PUT', '/v1/device', { handleIds: [] });

    expect((await postAlert(relay, device.handle)).status).toBe(202);
  });

  test('a registration needs a credential', async () => {
    const { status } = await requestJson(`${relay.url}/v1/device`, 'PUT', { handleIds: [] });

    expect(status).toBe(401);
  });

  test("a device cannot acknowledge another's alert", async () => {
    await postAlert(relay, device.handle);
    const otherDevice = await registerDevice(relay);

    await otherDevice.acknowledge(await device.fetchAlerts());

    expect(await device.fetchAlerts()).toHaveLength(1);
  });

  test('the socket route explains a request without an upgrade', async () => {
    const { status, body } = await device.sendRequest('GET', '/v1/socket');

    expect([status, body.error]).toEqual([426, 'upgrade-required']);
  });
});

describe('privacy', () => {
  test('the database holds no handle or credential', async () => {
    const { ciphertext } = await postAlert(relay, device.handle);

    const dump = await relay.dumpDatabase();

    expect(dump).toContain(ciphertext);
    expect(dump).not.toContain(device.handle);
    expect(dump).not.toContain(device.credential);
  });

  test('the log quotes no handle or ciphertext when the database rejects a row', async () => {
    const instance = await relay.addInstance({ COMMIT_TIMEOUT_SECONDS: '1' });
    await relay.queryDatabase(`ALTER TABLE alerts ADD CHECK (suite <> 'rejected')`);

    const { ciphertext } = await postAlert(instance, device.handle, { suite: 'rejected' });
    await instance.stop();

    expect(instance.getLog()).toContain('violates check constraint');
    expect(instance.getLog()).not.toContain(ciphertext.slice(0, 20));
    expect(instance.getLog()).not.toContain(device.handle);
  });
});
