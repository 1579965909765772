import type {Page} from '@playwright/test';
import chunk from 'lodash/chunk';

/** Puts rows straight into the browser's database, with the app closed. */
export async function writeRows(page: Page, rows: Map<string, string>) {
  await page.route('**/closed', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('/closed');
  await page.unroute('**/closed');
  for (const batch of chunk([...rows], 200)) {
    await page.evaluate(
      json =>
        new Promise((resolve, reject) => {
          const opening = indexedDB.open('rallywheel', 1);
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore('entries');
          opening.onerror = reject;
          opening.onsuccess = () => {
            const write = opening.result.transaction('entries', 'readwrite');
            for (const [key, row] of JSON.parse(json)) {
              write.objectStore('entries').put(row, key);
            }
            write.onerror = reject;
            write.oncomplete = () => resolve(opening.result.close());
          };
        }),
      JSON.stringify(batch),
    );
  }
}
