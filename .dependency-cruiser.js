const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const RUNTIME = { dependencyTypesNot: ['type-only'] };
const UI = '^src/(screens|components|navigation|shell|hooks|contexts|theme)/';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'everything-resolves',
      {},
      { couldNotResolve: true, pathNot: '^virtual:|^vite' },
    ),
    forbid('no-test-or-dev-code-in-the-app', {}, { path: '^(test|dev)/' }),
    forbid(
      'only-entry-files-choose-adapters',
      { path: '^(src/|App)', pathNot: '^src/services/platform/' },
      { path: '^src/services/platform/' },
    ),
    forbid(
      'no-screen-imports-another',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
    forbid(
      'only-navigation-and-the-shell-import-screens',
      { path: '^src/', pathNot: '^src/(screens|navigation|shell)/' },
      { path: '^src/(screens|navigation|shell)/' },
    ),
    forbid(
      'contexts-know-no-components-or-hooks',
      { path: '^src/contexts/' },
      { path: '^src/(components|hooks)/' },
    ),
    forbid(
      'no-sql-in-the-ui',
      { path: UI },
      { path: '^src/services/(db|repos)/', ...RUNTIME },
    ),
    forbid(
      'services-and-rules-know-no-react',
      { path: '^src/(services|utils)/', pathNot: '^src/services/platform/' },
      { path: `${UI}|node_modules/(react|react-native|@types/react)/` },
    ),
    forbid(
      'rules-know-no-services',
      { path: '^src/(utils|types|constants)/' },
      { path: '^src/services/' },
    ),
    forbid(
      'repos-know-no-services',
      { path: '^src/services/(db|repos)/' },
      {
        path: '^src/services/',
        pathNot: '^src/services/(db|repos)/',
        ...RUNTIME,
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
