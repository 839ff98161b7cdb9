import { attempt, trimEnd } from 'es-toolkit';
import ipaddr from 'ipaddr.js';

import type { TransportKind } from '@/types/server';

/** Two addresses and a name must fit in one 2 KB secure store entry. */
const MAX_ADDRESS_LENGTH = 400;

const LAN_SUFFIXES = ['.local', '.lan', '.internal', '.home.arpa'];
const MESH_SUFFIX = '.ts.net';
/** The first match wins, and the mesh IPv6 range lies inside `fc00::/7`. */
const PRIVATE_RANGES = {
  mesh: ['100.64.0.0/10', 'fd7a:115c:a1e0::/48'].map((range) => ipaddr.parseCIDR(range)),
  lan: [
    ...['127.0.0.0/8', '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16'],
    ...['::1/128', 'fe80::/10', 'fc00::/7'],
  ].map((range) => ipaddr.parseCIDR(range)),
};

const MESSAGES = {
  empty: 'Enter the server’s address.',
  tooLong: `An address can have at most ${MAX_ADDRESS_LENGTH} characters.`,
  malformed: 'This is not an address. Try one like nas.local:8080 or https://cron.example.com.',
  scheme: 'The address must start with http:// or https://.',
  credentials: 'Remove the user name and password from the address.',
  nonAscii: 'Write the server’s name in plain letters, or in its xn-- form.',
  wildcard: 'This is the address that the server listens on. Use its name or its own IP address.',
  publicHttp: 'Plain HTTP works only on a local network or a mesh VPN. Use https:// instead.',
};

export type ServerAddressResult =
  { ok: true; url: string; transport: TransportKind } | { ok: false; message: string };

function createFailure(cause: keyof typeof MESSAGES): ServerAddressResult {
  return { ok: false, message: MESSAGES[cause] };
}

/** `hostname` comes from `URL`, which has already normalized case and numeric IPv4 forms. */
function getPrivateTransport(hostname: string): 'lan' | 'mesh' | null {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(host)) {
    const range = ipaddr.subnetMatch(ipaddr.process(host), PRIVATE_RANGES, 'public');
    return range === 'lan' || range === 'mesh' ? range : null;
  }
  if (host.endsWith(MESH_SUFFIX)) return 'mesh';
  return !host.includes('.') || LAN_SUFFIXES.some((suffix) => host.endsWith(suffix)) ? 'lan' : null;
}

/** Splits by hand, because `URL` reads the host of `nas:8080` as a scheme. */
function splitAddress(text: string) {
  const compactText = text.replace(/\s*([:/.])\s*/g, '$1');
  const [prefix = '', scheme] =
    /^(https?):\/*/i.exec(compactText) ??
    /^([a-z][\w+.-]*):\/\//i.exec(compactText) ??
    /^([a-z]+):(?=[a-z][^:]*$)/i.exec(compactText) ??
    [];
  const [, authority = '', path = ''] =
    /^([^/\\?#]*)([^?#]*)/.exec(compactText.slice(prefix.length)) ?? [];
  return {
    scheme: scheme?.toLowerCase(),
    authority: ipaddr.IPv6.isValid(authority) ? `[${authority}]` : authority,
    path,
  };
}

function parseUrl(text: string) {
  const [, url] = attempt(() => new URL(text));
  if (!url || url.port === '0') return null;
  const hostname = url.hostname.replace(/\.$/, '');
  const isValidHost = /^(\[[\da-f:]+\]|[\w-]+(\.[\w-]+)*)$/.test(hostname);
  // A host named "http" is a scheme with its colon missing.
  if (!isValidHost || /^https?$/.test(hostname)) return null;
  const host = url.port === '' ? hostname : `${hostname}:${url.port}`;
  return { hostname, baseUrl: `${url.protocol}//${host}${trimEnd(url.pathname, '/')}` };
}

/** Normalizes a typed or pasted address. It keeps a sub-path, and drops a query and a fragment. */
export function readServerAddress(text: string): ServerAddressResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return createFailure('empty');
  if (trimmedText.length > MAX_ADDRESS_LENGTH) return createFailure('tooLong');

  const { scheme, authority, path } = splitAddress(trimmedText);
  if (authority.includes('@')) return createFailure('credentials');
  if (scheme !== undefined && !/^https?$/.test(scheme)) return createFailure('scheme');
  if (authority === '' || /[\s%]/.test(authority)) return createFailure('malformed');
  // The phone's `URL` has no Punycode.
  if (/[^ -~]/.test(authority)) return createFailure('nonAscii');

  const hostname = parseUrl(`http://${authority}`)?.hostname;
  if (hostname === undefined) return createFailure('malformed');
  if (hostname === '0.0.0.0' || hostname === '[::]') return createFailure('wildcard');

  const plainTransport = scheme === 'https' ? null : getPrivateTransport(hostname);
  if (scheme === 'http' && plainTransport === null) return createFailure('publicHttp');

  const url = parseUrl(`${plainTransport ? 'http' : 'https'}://${authority}${path}`)?.baseUrl;
  if (url === undefined) return createFailure('malformed');
  if (url.length > MAX_ADDRESS_LENGTH) return createFailure('tooLong');
  return { ok: true, url, transport: plainTransport ?? 'https' };
}

export function hasSameOrigin(firstAddress: string, secondAddress: string): boolean {
  const first = readServerAddress(firstAddress);
  const second = readServerAddress(secondAddress);
  return first.ok && second.ok && new URL(first.url).origin === new URL(second.url).origin;
}
