import { setTimeout as sleep } from 'node:timers/promises';

export async function waitUntil(condition: () => unknown, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition was false after timeoutMs=${timeoutMs}: ${condition}`);
    }
    await sleep(20);
  }
}
