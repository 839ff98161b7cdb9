import which from 'which';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string {
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`${names.join(' or ')} is not on PATH. See README.md.`);
  return executablePath;
}
