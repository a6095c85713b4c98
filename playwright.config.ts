import { defineConfig } from '@playwright/test';
import { LOOPBACK, PORTS } from './dev/addresses';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 120_000,
  // A function's first call starts a process, and a failed lookup retries for seconds.
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? `http://${LOOPBACK}:${PORTS.app}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
