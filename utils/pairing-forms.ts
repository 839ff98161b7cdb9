import { z } from 'zod';

import {
  HEADER_VALUE_PATTERN,
  isPairingText,
  MAX_SECRET_LENGTH,
  MAX_SERVER_NAME_LENGTH,
  type PairingPayload,
  type PairingTextResult,
  readPairingText,
  readTypedCredential,
  suggestServerName,
} from './pairing-text';
import { readServerAddress } from './server-address';

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const RESERVED_HEADER_PATTERN =
  /^(host|connection|upgrade|accept(-encoding)?|if-none-match|transfer-encoding|content-.*|sec-websocket-.*)$/;

interface HeaderRow {
  name: string;
  value: string;
}

function getHeaderNameError(name: string, headers: Map<string, string>): string | null {
  if (name === '') return 'Enter the header’s name.';
  if (!HEADER_NAME_PATTERN.test(name)) return 'Use only letters, digits and hyphens in the name.';
  if (RESERVED_HEADER_PATTERN.test(name)) return 'Nightjar sets this header itself.';
  return headers.has(name) ? 'This header is already in the list.' : null;
}

function getHeaderValueError(value: string, headers: Map<string, string>): string | null {
  if (value === '') return 'Enter the header’s value.';
  if (!HEADER_VALUE_PATTERN.test(value)) return 'A value cannot have accents or line breaks.';
  const isTooLong = JSON.stringify(Object.fromEntries(headers)).length > MAX_SECRET_LENGTH;
  return isTooLong ? 'Together, the headers must stay under 2,000 characters.' : null;
}

function parseHeaderRows(rows: HeaderRow[], context: z.RefinementCtx): Record<string, string> {
  const headers = new Map<string, string>();
  rows.forEach((row, index) => {
    const name = row.name.trim().replace(/:$/, '').toLowerCase();
    const value = row.value.trim();
    if (name === '' && value === '') return;
    const nameError = getHeaderNameError(name, headers);
    headers.set(name, value);
    const message = nameError ?? getHeaderValueError(value, headers);
    if (message) {
      context.addIssue({ code: 'custom', message, path: [index, nameError ? 'name' : 'value'] });
    }
  });
  return Object.fromEntries(headers);
}

const addressSchema = z.string().transform((text, context) => {
  const result = readServerAddress(text);
  if (result.ok) return { baseUrl: result.url, transport: result.transport };
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

export const nameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_SERVER_NAME_LENGTH, `A name can have at most ${MAX_SERVER_NAME_LENGTH} characters.`),
});

export const addressFormSchema = z.object({
  address: addressSchema,
  certFingerprint: z.string().nullable(),
  headers: z.array(z.object({ name: z.string(), value: z.string() })).transform(parseHeaderRows),
});

export const pairingFormSchema = addressFormSchema.extend({
  ...nameFormSchema.shape,
  pushEnabled: z.boolean(),
});

export type AddressFormInput = z.input<typeof addressFormSchema>;
export type AddressFormValues = z.output<typeof addressFormSchema>;
export type PairingFormInput = z.input<typeof pairingFormSchema>;
export type PairingFormValues = z.output<typeof pairingFormSchema>;

function readManualEntry(addressText: string, credentialText: string): PairingTextResult {
  if (isPairingText(addressText)) return readPairingText(addressText);
  const address = readServerAddress(addressText);
  if (!address.ok) return address;
  const name = suggestServerName('', address.url);
  return { ...address, ...readTypedCredential(credentialText), name, fingerprint: null };
}

export const manualEntrySchema = z
  .object({
    address: z.string(),
    credential: z
      .string()
      .trim()
      .max(MAX_SECRET_LENGTH, 'A token can have at most 2,000 characters.')
      .regex(HEADER_VALUE_PATTERN, 'A code or token cannot have accents or line breaks.'),
  })
  .transform(({ address, credential }, context): PairingPayload => {
    const result = readManualEntry(address, credential);
    if (result.ok) return result;
    context.addIssue({ code: 'custom', message: result.message, path: ['address'] });
    return z.NEVER;
  });
