import { defineConfig } from '@playwright/test';
import { chromiumPath } from './test/support/chromium';

const port = Number(process.env.PORT ?? 4180);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
    // Each test starts with empty storage, and would fill the offline cache anew. The offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
      },
    },
    {
      name: 'desktop',
      grepInvert: /@phone/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
  webServer: {
    command: `npx vite build --logLevel error && npx vite preview --port ${port}`,
    port,
    // Only a port asked for by name may be one that is already serving.
    reuseExistingServer: 'PORT' in process.env,
    timeout: 240_000,
  },
});
