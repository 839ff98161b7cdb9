import { findExecutable } from './find-executable';

// This list replaces Playwright's own. The omnibox popups cost a second of CPU for each test.
const DISABLED_FEATURES = [
  'AutofillServerCommunication',
  'DialMediaRouteProvider',
  'HttpsUpgrades',
  'InitialWebUI',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'PreloadTopChromeWebUI',
  'Translate',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export function getChromiumOptions(extraArguments: string[] = []) {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ...extraArguments,
    ],
  };
}
