import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend}/**/*.test.ts'],
    setupFiles: ['backend/test/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
