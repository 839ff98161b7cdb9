/** 32-bit FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns a 32-digit hexadecimal ID that depends only on `text`. */
export function createHexId(text: string): string {
  return [0, 1, 2, 3]
    .map((part) => hashText(`${part}${text}`).toString(16).padStart(8, '0'))
    .join('');
}

/** Returns a value in [0, 1) that depends only on the two integers. */
export function getNoise(seed: number, index: number): number {
  let value = Math.imul(seed ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 15), 0xc2b2ae35);
  return ((value ^ (value >>> 16)) >>> 0) / 2 ** 32;
}

/** Interpolates `getNoise` between integer positions. */
export function getSmoothNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = position - index;
  return getNoise(seed, index) * (1 - weight) + getNoise(seed, index + 1) * weight;
}
