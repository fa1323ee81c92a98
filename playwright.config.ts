import {defineConfig} from '@playwright/test';
import which from 'which';

/** The workers' servers listen on the ports that follow it. */
const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = '--config dev/preview/vite.config.mts --logLevel warn';
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);

if (!executablePath) {
  throw new Error(
    'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
  );
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  outputDir: `test-results/${previewPort}`,
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  use: {
    baseURL: `http://localhost:${previewPort}`,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    screenshot: 'only-on-failure',
    // Without a GPU, plain software rendering is much cheaper than an emulated GPU.
    launchOptions: {executablePath, args: ['--disable-gpu']},
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${previewPort}`,
    port: previewPort,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
