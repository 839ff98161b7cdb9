import { URL as PhoneURL } from 'whatwg-url-minimum';

const NodeURL = globalThis.URL;

/** Defines the tests twice: with Node's `URL`, and with the polyfill that Expo installs. */
export function describeWithEachUrl(defineTests: () => void) {
  describe.each([
    ['Node', NodeURL],
    ['Expo', PhoneURL],
  ])('with the URL class of %s', (_, implementation) => {
    beforeAll(() => void (globalThis.URL = implementation));
    afterAll(() => void (globalThis.URL = NodeURL));
    defineTests();
  });
}
