import path from 'node:path';

import type {PlaywrightTestConfig} from '@playwright/test';
import which from 'which';

export const SIZES = {
  smallPhone: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  sidewaysPhone: {width: 844, height: 390},
  uprightTablet: {width: 820, height: 1180},
  tablet: {width: 1180, height: 820},
};

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!found) {
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  }
  return found;
}

/** Serves a production build to a touch-screen Chromium. */
export function servedBuild(viteConfig: string, port: number) {
  const vite = `npx vite --config ${viteConfig} --logLevel error`;
  return {
    outputDir: path.resolve(__dirname, '../../../test-results', String(port)),
    webServer: {
      command: `${vite} build && ${vite} preview --port ${port} --strictPort`,
      cwd: path.resolve(__dirname, '../../..'),
      port,
      timeout: 300_000,
    },
    use: {
      baseURL: `http://localhost:${port}`,
      viewport: SIZES.phone,
      hasTouch: true,
      isMobile: true,
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      // An emulated GPU takes more time than the app does.
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-gpu', '--disable-software-rasterizer'],
      },
    },
  } satisfies PlaywrightTestConfig;
}
