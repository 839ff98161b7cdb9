import type { Page } from '@playwright/test';

/** Returns the dev entry's AsyncStorage, with the rest of the page's unprotected state, as text. */
export function readPlainStorage(page: Page) {
  return page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie, location.href, history.state]),
  );
}

/** Returns the values in the dev entry's secure store as text. */
export function readSecureStorage(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const values = await getResult(database.transaction('keyval').objectStore('keyval').getAll());
    return values.join('\n');
  });
}
