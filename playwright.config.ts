import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 8099);
/** The benchmark times a production bundle. The tests need React's development warnings. */
const IS_BENCHMARK = process.argv.includes('--project=benchmark');

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testMatch: 'benchmark.ts' },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium || command -v chromium-browser').toString().trim(),
    },
  },
  webServer: {
    command: IS_BENCHMARK
      ? `npx expo export dev --platform web && npx expo serve dev/dist --port ${PORT}`
      : `npm run dev -- --port ${PORT}`,
    timeout: 600_000,
    port: PORT,
    // A preview that already runs on a chosen port saves the bundling.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    // With CI set, Metro watches no files, so a saved screenshot triggers no refresh.
    env: { CI: '1', BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
