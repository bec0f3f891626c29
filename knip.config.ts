import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  // Every file of a package can be imported by path, which would otherwise count as a use of all it exports.
  includeEntryExports: true,
  workspaces: {
    '.': {
      entry: ['scripts/*.{js,ts}', 'bench/*.ts', 'supabase/functions/api/index.ts'],
      ignoreDependencies: [/^@bookstore\//],
    },
    'apps/mobile': { entry: ['public/*.js', 'src/**/*.web.{ts,tsx}', 'test/__mocks__/**'] },
  },
};

export default config;
