/** Returns a SHA-256 fingerprint as 64 lowercase hex digits, or null if `text` is not one. */
export function readFingerprint(text: string): string | null {
  const digits = text
    .toLowerCase()
    .replace(/[\s:-]/g, '')
    .replace(/^sha256(fingerprint=)?/, '');
  return /^[0-9a-f]{64}$/.test(digits) ? digits : null;
}

/** Formats it as OpenSSL does, in lines of eight bytes that fit the narrowest phone. */
export function formatFingerprint(fingerprint: string): string {
  const lines = fingerprint.toUpperCase().match(/.{1,16}/g) ?? [];
  return lines.map((line) => line.replace(/..(?!$)/g, '$&:')).join('\n');
}
