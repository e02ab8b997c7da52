// A layer may import only those after it.
const layers = [
  'navigation',
  'screens',
  'features',
  'components',
  'theme',
  'store',
  'services',
  'db',
  'device',
  'domain',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...layers.map((layer, index) =>
      forbid(
        `${layer}-imports-down`,
        { path: `^src/${layer}/` },
        { path: ['^src/[^/]+$', ...layers.slice(0, index).map((above) => `^src/${above}/`)] },
      ),
    ),
    forbid('no-circles', {}, { circular: true }),
    forbid('source-stands-alone', { path: '^src/' }, { path: '^(dev|test)/' }),
    forbid('source-resolves', { path: '^src/' }, { couldNotResolve: true }),
    forbid(
      'domain-is-pure',
      { path: '^src/domain/' },
      {
        path: '^node_modules/',
        pathNot:
          '^node_modules/(@types/)?(moment|zod|big\\.js|memoize-one|fast-deep-equal|@exodus/bytes|htmlparser2|fflate|papaparse)',
      },
    ),
    forbid(
      'only-services-reach-the-database',
      { path: '^src/(navigation|screens|features|components|theme|store)/' },
      { path: '^src/db/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|\\.cache' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['react-native', 'main', 'types'],
    },
  },
};
