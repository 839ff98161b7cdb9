import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { kebabCase, range } from 'es-toolkit';

import { type FieldDefinition, FieldSyntaxError } from './fields';

const HASHED_ITEM_PATTERN = /^h(?:\((\d+)-(\d+)\))?(?:\/(\d+))?$/i;
/** Without a range, the daemon picks a day that every month has. */
const MAX_HASHED_DAY = 28;

function isHashedItem(item: string, field: FieldDefinition): boolean {
  return /^h\b/i.test(item) && field.name !== 'year';
}

export function hasHashedItem(text: string, field: FieldDefinition): boolean {
  return text.split(',').some((item) => isHashedItem(item, field));
}

function resolveItem(item: string, field: FieldDefinition, jobName: string): string {
  const match = HASHED_ITEM_PATTERN.exec(item);
  if (!match) throw new FieldSyntaxError('Write it as H, H/15, H(0-29) or H(0-29)/10.');
  const defaultEnd =
    field.name === 'dayOfMonth' ? MAX_HASHED_DAY : (field.implicitMax ?? field.max);
  const start = Number(match[1] ?? field.min);
  const end = Number(match[2] ?? defaultEnd);
  if (start < field.min || end > field.max || start > end) {
    throw new FieldSyntaxError(`The range after H must rise within ${field.min} to ${field.max}.`);
  }
  const span = end - start + 1;
  const step = Number(match[3] ?? span);
  if (step < 1 || step > span) throw new FieldSyntaxError(`The step after H must be 1 to ${span}.`);

  const digest = sha256(utf8ToBytes(`${kebabCase(field.name)}\n${jobName}`));
  const offset = Number(bytesToNumberBE(digest.subarray(0, 8)) % BigInt(step));
  return range(start + offset, end + 1, step).join(',');
}

/** Replaces each `H` item with the values that the daemon picks. Throws `FieldSyntaxError`. */
export function resolveHashedItems(text: string, field: FieldDefinition, jobName: string): string {
  return text
    .split(',')
    .map((item) => (isHashedItem(item, field) ? resolveItem(item, field, jobName) : item))
    .join(',');
}
