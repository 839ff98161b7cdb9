/** URL resolution collapses dot segments, and the daemon's router rejects braces. */
export function isAddressableName(name: string): boolean {
  return !['', '.', '..'].includes(name) && !/[{}]/.test(name);
}

/** Joins percent-encoded segments. Throws for one that would resolve to another path. */
export function buildPath(...segments: string[]): string {
  const invalidSegment = segments.find((segment) => !isAddressableName(segment));
  if (invalidSegment !== undefined) {
    throw new RangeError(`Path segment ${JSON.stringify(invalidSegment)} is not addressable`);
  }
  return segments.map((segment) => `/${encodeURIComponent(segment)}`).join('');
}
