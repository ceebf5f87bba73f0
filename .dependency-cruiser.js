const app = '^apps/mobile/src';
const server = '^apps/server/src';
const tests = '\\.test\\.tsx?$|/testing/';

/** Forbids each layer to import from those listed before it. */
const oneWay = (name, layers) =>
  layers.slice(1).map((layer, index) => ({
    name,
    severity: 'error',
    from: { path: layer },
    to: { path: layers.slice(0, index + 1) },
  }));

export default {
  forbidden: [
    ...oneWay('app-layers', [
      `${app}/(navigation|store|modules)/`,
      `${app}/shared/`,
      `${app}/core/`,
      `${app}/config/`,
      '^packages/contract/',
    ]),
    {
      name: 'modules-take-only-types-and-hooks-from-navigation-and-store',
      severity: 'error',
      from: { path: `${app}/modules/` },
      to: {
        path: `${app}/(navigation|store)/`,
        pathNot: `${app}/store/hooks`,
        dependencyTypesNot: ['type-only'],
      },
    },
    {
      name: 'app-modules-meet-at-their-index',
      severity: 'error',
      from: { path: `${app}/modules/([^/]+)/` },
      to: {
        path: `${app}/modules/`,
        pathNot: [`${app}/modules/$1/`, '/index\\.ts$'],
      },
    },
    ...oneWay('server-layers', [
      `${server}/cli/`,
      `${server}/demo/`,
      `${server}/app/`,
      `${server}/modules/`,
      `${server}/core/`,
      '^packages/geo/',
      '^packages/contract/',
    ]),
    {
      name: 'app-shares-only-the-contract',
      severity: 'error',
      from: { path: '^apps/mobile/' },
      to: { path: '^(apps/server|packages/geo)/' },
    },
    {
      name: 'no-test-code-in-the-product',
      severity: 'error',
      from: {},
      to: { path: tests },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      // The typed hooks take their type from every slice.
      to: { circular: true, viaOnly: { pathNot: `${app}/store/hooks` } },
    },
  ].map(rule => ({ ...rule, from: { ...rule.from, pathNot: tests } })),
  options: {
    includeOnly: '^(apps|packages)/[^/]+/src/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'default'],
    },
  },
};
