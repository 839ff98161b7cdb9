import { uniq } from 'es-toolkit';
import { z } from 'zod';

const MAX_TAG_LENGTH = 32;
const MAX_TAG_COUNT = 20;

function normalizeTag(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Accepts `db, nightly`, `db; nightly`, `#db #nightly` and one tag per line. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;\n，、]|\B#/).map(normalizeTag);
  return uniq(tags.filter((tag) => tag !== ''));
}

export function mergeTags(
  serverTags: readonly string[],
  userTags: readonly string[] = [],
): string[] {
  return uniq([...serverTags.map(normalizeTag), ...userTags]);
}

export const tagFormSchema = z.object({
  text: z
    .string()
    .refine(
      (text) => parseTags(text).every((tag) => tag.length <= MAX_TAG_LENGTH),
      `A tag can have at most ${MAX_TAG_LENGTH} characters. Separate tags with commas.`,
    )
    .refine(
      (text) => parseTags(text).length <= MAX_TAG_COUNT,
      `A job can have at most ${MAX_TAG_COUNT} tags.`,
    ),
});
