/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'domain-is-pure',
      comment: 'The domain package does no I/O and imports no framework.',
      severity: 'error',
      from: { path: '^packages/domain/src/' },
      to: { pathNot: ['^packages/domain/src/', '^node_modules/(zod|luxon|@types/luxon)/'] },
    },
    {
      name: 'apps-are-independent',
      comment: 'App and server share code only through the domain package.',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'release-has-no-stand-ins',
      comment: 'A dev entry point passes stand-ins in. The release works with these directories deleted.',
      severity: 'error',
      from: { path: ['^(apps|packages)/[^/]+/src/', '^apps/mobile/index\\.ts$'] },
      to: { path: '^(apps|packages)/[^/]+/(dev|test|benchmarks)/' },
    },
    {
      name: 'release-has-no-dev-dependencies',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/' },
      to: {
        dependencyTypes: ['npm-dev', 'npm-no-pkg'],
        dependencyTypesNot: ['type-only'],
        pathNot: '@types/',
      },
    },
    {
      name: 'app-layers-ignore-features',
      comment: 'Features build on the store, services, catalogs and primitives, never the reverse.',
      severity: 'error',
      from: { path: '^apps/mobile/src/(store|ui|i18n)/' },
      to: { path: '^apps/mobile/src/(features|app)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(dev/)?(dist|ios|android|\\.expo)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
