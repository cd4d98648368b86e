// A server feature imports only from those listed before it.
const FEATURES = [
  'config clock database events http errors paging deadlines history access rate-limits audit idempotency files health',
  'places realtime wallet users auth operators notifications deals',
  'cases verification vehicles strikes top-ups withdrawals',
  'price-guide trips trip-search bookings journeys cars rentals service-requests',
  'chat tracking agenda ratings ride-alerts moderation overview account-deletion',
  'sample-data cli',
].flatMap((row) => row.split(' '));

const inFeatures = (features) => `^backend/src/(${features.join('|')})/`;

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    ...FEATURES.map((feature, index) => ({
      name: `${feature}-imports-only-earlier-features`,
      from: { path: inFeatures([feature]) },
      to: { path: '^backend/src/[^/]+/', pathNot: inFeatures(FEATURES.slice(0, index + 1)) },
    })),
    {
      name: 'every-feature-has-a-row',
      from: { path: '^backend/src/[^/]+/', pathNot: inFeatures(FEATURES) },
      to: {},
    },
    {
      name: 'domain-stands-alone',
      from: { path: '^packages/domain/' },
      to: { path: '^(backend|mobile|admin|packages/api-client)/' },
    },
    {
      name: 'only-navigation-imports-screens',
      from: { path: '^mobile/src/(api|components|i18n|storage|theme)/' },
      to: { path: '^mobile/src/screens/' },
    },
    {
      name: 'api-knows-no-navigation',
      from: { path: '^mobile/src/api/' },
      to: { path: '^mobile/src/navigation/' },
    },
    {
      name: 'console-borrows-only-wording-and-forms',
      from: { path: '^admin/' },
      to: { path: '^(backend|mobile)/', pathNot: '^mobile/src/shared\\.ts$' },
    },
    {
      name: 'what-the-app-shares-needs-no-phone',
      from: { path: '^mobile/src/shared\\.ts$' },
      to: {
        reachable: true,
        path: '^mobile/',
        pathNot: '^mobile/src/(shared|i18n/(?!direction|language)|hooks/use(Action|Form))',
      },
    },
    {
      name: 'console-kit-knows-no-pages',
      from: { path: '^admin/src/(api|components|i18n)/' },
      to: { path: '^admin/src/(pages|shell)/' },
    },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    exclude: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['types', 'default'] },
  },
};
