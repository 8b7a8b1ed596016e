import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { exitWithFailure } from '../backend/failure';
import { chromiumOptions } from '../dev/server/chromium';

function launchOptions() {
  try {
    return chromiumOptions();
  } catch (error) {
    exitWithFailure(error);
  }
}

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'test-results',
  globalSetup: './support/buildPreviews.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
