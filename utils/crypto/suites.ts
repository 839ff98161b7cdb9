import { createHpkeKey } from './hpke';
import { createX25519Kem, createXWingKem } from './kems';
import { createSealedBoxKey } from './sealed-box';
import type { SealingKey } from './sealing-key';

/** In order of preference. */
export const SUITES = ['xwing', 'hpke-x25519', 'x25519'] as const;

export type Suite = (typeof SUITES)[number];

export interface SealingSeeds {
  x25519Seed: Uint8Array;
  xwingSeed: Uint8Array;
}

/** Every daemon seals `x25519`, including a release that lists no suites. */
export function selectSuite(sealableSuites: readonly string[]): Suite {
  return SUITES.find((suite) => sealableSuites.includes(suite)) ?? 'x25519';
}

export function createSealingKey(suite: Suite, seeds: SealingSeeds): SealingKey {
  switch (suite) {
    case 'xwing':
      return createHpkeKey(createXWingKem(seeds.xwingSeed), 'cronstable-push-xwing');
    case 'hpke-x25519':
      return createHpkeKey(createX25519Kem(seeds.x25519Seed), 'nightjar-push-hpke-x25519');
    case 'x25519':
      return createSealedBoxKey(seeds.x25519Seed);
  }
}
