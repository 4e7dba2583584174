import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/test/reference/**/*.test.ts'],
    setupFiles: ['test-support/configure-fast-check.ts'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
