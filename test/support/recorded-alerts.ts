import { readdirSync, readFileSync } from 'node:fs';

const ALERTS_DIRECTORY = 'test/fixtures/alerts';

export const RECORDED_ALERT_NAMES = readdirSync(ALERTS_DIRECTORY).map((fileName) =>
  fileName.replace(/\.json$/, ''),
);

/** A relay POST of cronstable 1.2.45, sealed to dev/recorded-device-key.json, and its plaintext. */
export function readRecordedAlert(name: string) {
  return JSON.parse(readFileSync(`${ALERTS_DIRECTORY}/${name}.json`, 'utf8'));
}
