import type { Href } from 'expo-router';

import { encodeNameParam } from '../routes';

export interface SandboxInput {
  expression: string;
  zone: string;
  jobName: string;
}

export function getSandboxRoute(input: Partial<SandboxInput> = {}): Href {
  const params = Object.entries(input).map(([key, value]) => `${key}=${encodeNameParam(value)}`);
  return `/sandbox?${params.join('&')}`;
}
