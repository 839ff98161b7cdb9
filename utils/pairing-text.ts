import { base64urlnopad } from '@scure/base';
import { attempt, isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { TransportKind } from '@/types/server';

import { readFingerprint } from './network/fingerprint';
import { readServerAddress } from './server-address';

export const MAX_SERVER_NAME_LENGTH = 60;
/** A secure store value must stay under 2 KB. */
export const MAX_SECRET_LENGTH = 2000;
/** The characters that both platforms accept in a header value. */
export const HEADER_VALUE_PATTERN = /^[ -~]*$/;

const MAX_PAIRING_TEXT_LENGTH = 8192;
const PAIRING_LINK_PATTERN = /^(?:https?:\/\/[^#]*\/|(?:nightjar|cronstable):\/*)pair\/?#/i;

const MESSAGES = {
  unrelated: 'This is not a pairing code. Open “Pair a device” on the scheduler’s dashboard.',
  damagedLink: 'This pairing link is cut off or damaged. Copy it again.',
  version: 'This pairing code is in a format that this version of Nightjar cannot read.',
  incomplete: 'This pairing code is incomplete. Create a new one on the server.',
  fingerprint: 'The certificate fingerprint in this pairing code is not a SHA-256 fingerprint.',
};

/** At least one of `code` and `token` is set. An empty token suits a daemon that needs none. */
export interface PairingPayload {
  url: string;
  transport: TransportKind;
  name: string;
  code: string | null;
  token: string | null;
  fingerprint: string | null;
}

export type PairingTextResult = ({ ok: true } & PairingPayload) | { ok: false; message: string };

const secretSchema = z.string().trim().max(MAX_SECRET_LENGTH).regex(HEADER_VALUE_PATTERN);
const payloadSchema = z
  .object({
    url: z.string(),
    name: z.string().default('').catch(''),
    code: secretSchema.min(1).nullable().default(null),
    token: secretSchema.nullable().default(null),
    fp: z.string().nullish(),
  })
  .refine(({ code, token }) => code !== null || token !== null);

function createFailure(cause: keyof typeof MESSAGES): PairingTextResult {
  return { ok: false, message: MESSAGES[cause] };
}

export function isPairingLink(text: string): boolean {
  return PAIRING_LINK_PATTERN.test(text);
}

/** True for text that is meant as a pairing link or payload, whether or not it is valid. */
export function isPairingText(text: string): boolean {
  return text.trim().startsWith('{') || isPairingLink(text.trim());
}

export function suggestServerName(name: string, url: string): string {
  const cleanName = name.replace(/[\s\p{Cc}]+/gu, ' ').trim() || new URL(url).hostname;
  return cleanName.slice(0, MAX_SERVER_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

function decodeLink(link: string): string {
  // Mail and chat apps wrap long links.
  const fragment = link.replace(PAIRING_LINK_PATTERN, '').replace(/[\s=]|%3D/gi, '');
  return new TextDecoder().decode(base64urlnopad.decode(fragment));
}

function readPayload(json: unknown): PairingTextResult {
  if (!isPlainObject(json) || !('v' in json)) return createFailure('unrelated');
  if (json.v !== 1) return createFailure('version');
  const payload = payloadSchema.safeParse(json).data;
  if (!payload) return createFailure('incomplete');

  const address = readServerAddress(payload.url);
  if (!address.ok) return address;
  const fingerprint = payload.fp ? readFingerprint(payload.fp) : null;
  if (payload.fp && fingerprint === null) return createFailure('fingerprint');

  const name = suggestServerName(payload.name, address.url);
  return { ...address, name, code: payload.code, token: payload.token, fingerprint };
}

/** Reads a pairing payload: JSON, or a link with that JSON as base64url in its fragment. */
export function readPairingText(text: string): PairingTextResult {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_PAIRING_TEXT_LENGTH) return createFailure('unrelated');
  const isLink = isPairingLink(trimmedText);
  const [error, json] = attempt((): object =>
    JSON.parse(isLink ? decodeLink(trimmedText) : trimmedText),
  );
  if (error) return createFailure(isLink ? 'damagedLink' : 'unrelated');
  return readPayload(json);
}

/** Short text can be a code or a token, so both are returned, and pairing tries the code first. */
export function readTypedCredential(text: string): { code: string | null; token: string } {
  const token = text.trim().replace(/^bearer\s+/i, '');
  const groups = token.toUpperCase().split(/[\s-]+/);
  const characters = groups.join('');
  if (!/^[A-Z\d]{6,12}$/.test(characters)) return { code: null, token };
  const codeGroups =
    characters.length === 6 ? [characters.slice(0, 4), characters.slice(4)] : groups;
  return { code: codeGroups.join('-'), token };
}
