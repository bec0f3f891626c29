/** What each workspace's source may import of ours, besides itself. */
const mayImport = {
  'packages/domain': [],
  'packages/reader': [],
  'packages/vendors': ['packages/domain'],
  'packages/feeds': ['packages/domain'],
  'packages/sandbox': ['packages/domain'],
  'packages/api': ['packages/domain', 'packages/vendors'],
  'packages/staff': ['packages/domain', 'packages/feeds', 'packages/vendors', 'packages/api'],
  'apps/mobile': ['packages/domain', 'packages/reader'],
  'apps/cli': ['packages'],
  supabase: ['packages/api'],
};

export default {
  forbidden: [
    ...Object.entries(mayImport).map(([folder, allowed]) => ({
      name: `direction-of-${folder.split('/').at(-1)}`,
      severity: 'error',
      from: { path: `^${folder}/` },
      to: {
        path: '^(apps|packages|supabase|tests|e2e|bench|scripts)/',
        pathNot: [folder, ...allowed].map((path) => `^${path}/`),
      },
    })),
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'domain-does-no-io',
      severity: 'error',
      from: { path: '^packages/domain/' },
      to: { dependencyTypes: ['core'] },
    },
    // Otherwise a broken alias would hide imports from the rules above.
    {
      name: 'resolvable',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(@bookstore/|@/|\\.)', pathNot: '/generated/' },
    },
  ],
  options: {
    exclude: ['\\.test\\.tsx?$', '/(test|generated|dist|public)/', 'node_modules'],
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
    skipAnalysisNotInRules: true,
  },
};
