import { defineConfig } from 'vitest/config';

const onRealShop = {
  globalSetup: 'tests/support/global-setup.ts',
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    silent: 'passed-only',
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages/*,apps/cli}/{src,test}/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: { name: 'shop', include: ['tests/**/*.test.ts'], exclude: ['tests/corpus/**'], ...onRealShop },
      },
      {
        extends: true,
        test: {
          name: 'corpus',
          include: ['tests/corpus/**/*.test.ts'],
          ...onRealShop,
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
