import {defineConfig} from '@playwright/test';

import {servedBuild, SIZES} from './support/chromium';

const app = servedBuild(
  'dev/vite.config.mts',
  Number(process.env.PORT ?? 4173),
);

export default defineConfig({
  ...app,
  // A new window costs more than most tests. Storage is still cleared between them.
  use: {...app.use, reuseContext: true},
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  projects: [
    {name: 'phone'},
    // Tests tagged @tablet run at both sizes.
    {name: 'tablet', grep: /@tablet/, use: {viewport: SIZES.tablet}},
    {name: 'layout', testMatch: 'layout.check.ts', timeout: 900_000},
  ],
});
