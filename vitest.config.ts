import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const MINUTE = 60_000;
const globalSetup = 'tests/support/global-setup.ts';

function project(name: string, minutes: number, test: TestProjectInlineConfiguration['test']) {
  return {
    extends: true as const,
    test: { name, testTimeout: minutes * MINUTE, hookTimeout: 2 * minutes * MINUTE, ...test },
  };
}

/** Libraries then load once. All of a shop's state is in its own objects and database. */
const inOneProcess = { isolate: false, setupFiles: 'tests/support/file-setup.ts' };

const onShop = { include: ['tests/**/*.test.ts'], exclude: ['tests/{corpus,release,soak}/**'], globalSetup };

export default defineConfig({
  test: {
    silent: 'passed-only',
    expect: { poll: { timeout: 20_000 } },
    projects: [
      project('unit', 0.5, { include: ['{packages/*,apps/cli}/{src,test}/**/*.test.ts'], ...inOneProcess }),
      project('shop', 1, { ...onShop, ...inOneProcess }),
      project('corpus', 15, { include: ['tests/corpus/**/*.test.ts'], globalSetup }),
      project('soak', 60, { include: ['tests/soak/*.test.ts'] }),
      project('release', 15, { include: ['tests/release/**/*.test.ts'], globalSetup }),
    ],
  },
});
