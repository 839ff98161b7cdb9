import { DEMO_URLS } from './demo-servers';
import { ANALYTICS } from './fleet/analytics';
import { HOME_LAB } from './fleet/home-lab';
import { PRODUCTION } from './fleet/production';
import type { DaemonModel } from './model/daemon';
import { simulateDaemon } from './simulation/simulate-daemon';

let daemonsByUrl: Map<string, DaemonModel> | null = null;

function simulateFleet(origin: number): Map<string, DaemonModel> {
  return new Map([
    [DEMO_URLS.production, simulateDaemon(PRODUCTION, origin)],
    [DEMO_URLS.analytics, simulateDaemon(ANALYTICS, origin)],
    [DEMO_URLS.homeLab, simulateDaemon(HOME_LAB, origin)],
  ]);
}

/** The fleet's incidents are timed from the first call. */
export function findDemoDaemon(baseUrl: string): DaemonModel | undefined {
  daemonsByUrl ??= simulateFleet(Date.now());
  return daemonsByUrl.get(baseUrl);
}

/** Frees the simulation, so that the next visit starts from the beginning. */
export function resetDemoFleet(): void {
  daemonsByUrl = null;
}
