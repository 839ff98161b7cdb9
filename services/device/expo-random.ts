import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './random';

export const expoRandom: RandomSource = {
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: randomUUID,
};
