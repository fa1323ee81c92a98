import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['reflect-metadata'],
    // Each worker holds up to three instances' pools, within PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000}},
    projects: [
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/**/*.test.ts'],
          exclude: ['test/faults/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          globalSetup: 'test/faults/global-setup.ts',
          // These tests start processes, and wait for leases to expire and for retries.
          testTimeout: 180_000,
          expect: {poll: {timeout: 90_000}},
        },
      },
    ],
  },
});
