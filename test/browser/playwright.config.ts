import {defineConfig} from '@playwright/test';

import {servedBuild, SIZES} from './support/chromium';

export default defineConfig({
  ...servedBuild('dev/vite.config.mts', Number(process.env.PORT ?? 4173)),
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
