import { hash } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { RELAY_PATHS } from '../../../protocol/constants';

const STYLE = `
  :root { color-scheme: dark; }
  body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: #1a1919;
    color: #fff; font: 0.9375rem/1.5 system-ui, sans-serif; text-align: center;
    text-wrap: balance; }
  main { box-sizing: border-box; width: 100%; max-width: 26rem; padding: 24px; }
  h1 { margin: 0; font-size: 1.5rem; font-weight: 600; line-height: 1.25; }
  p { margin: 12px 0 24px; color: #a3a3a3; }
  a { display: block; padding: 14px; border-radius: 8px; background: #6b4eff; color: #fff;
    font-weight: 600; text-decoration: none; }
  a:active { opacity: 0.7; }
  small { display: block; margin-top: 24px; color: #a3a3a3; font-size: 0.8125rem; }`;

// The fragment holds an access token, so the script also removes it from the address bar.
const SCRIPT = `
  function readFragment() {
    const hasCode = /^#[\\w-]+={0,2}$/.test(location.hash);
    if (hasCode) document.querySelector('a').href = 'nightjar://pair' + location.hash;
    document.getElementById('ready').hidden = !hasCode;
    document.getElementById('missing').hidden = hasCode;
    history.replaceState(null, '', location.pathname);
  }
  addEventListener('hashchange', readFragment);
  readFragment();`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Pair with Nightjar</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <h1>Pair with Nightjar</h1>
  <div id="ready" hidden>
    <p>Open the app to check this server and save it.</p>
    <a>Open Nightjar</a>
    <small>Nothing happens? Install Nightjar, then scan the code again. The code stays on this
      phone: this page sends it nowhere.</small>
  </div>
  <p id="missing">This link has no pairing code. In Nightjar, choose Pair a server and scan the
    code on your server’s dashboard.</p>
</main>
<script>${SCRIPT}</script>
</html>`;

const formatHashSource = (text: string) => `'sha256-${hash('sha256', text, 'base64')}'`;

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `script-src ${formatHashSource(SCRIPT)}`,
    `style-src ${formatHashSource(STYLE)}`,
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export function registerPairPage(server: FastifyInstance): void {
  server.get(RELAY_PATHS.pair, (_request, reply) => reply.headers(HEADERS).send(PAGE));
}
