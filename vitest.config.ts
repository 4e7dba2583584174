import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/test/**/*.test.ts'],
    exclude: ['**/test/reference/**', '**/node_modules/**'],
    setupFiles: ['test-support/configure-fast-check.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
