import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** Each test file's server opens up to 10 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 6;

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      '@test': fileURLToPath(new URL('test', import.meta.url)),
    },
  },
  test: {
    include: [
      '{packages,server,dev,scripts}/**/*.test.ts',
      'src/{api,database,services,store}/**/*.test.ts',
    ],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
