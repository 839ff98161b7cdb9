import { type RealRelay, startRelay } from '../real-relay';

/** Each test registers devices of its own, and polls, from one address. */
const RAISED_DEVICE_LIMITS = {
  NEW_DEVICES_PER_HOUR: '100000',
  DEVICE_REQUESTS_PER_MINUTE: '100000',
};

/** Returns an object that holds a running relay during the tests of the enclosing block. */
export function setUpRelay(environment = {}) {
  const relay = {} as RealRelay;
  beforeAll(async () => {
    Object.assign(relay, await startRelay({ ...RAISED_DEVICE_LIMITS, ...environment }));
  });
  afterAll(() => relay.close?.());
  return relay;
}

export async function readMetric(relay, series: string) {
  const text = await (await fetch(`${relay.url}/metrics`)).text();
  const line = text.split('\n').find((candidate) => candidate.startsWith(`${series} `));
  return line === undefined ? 0 : Number(line.slice(series.length));
}
