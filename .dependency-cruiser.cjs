const SOURCE_ROOT = '^apps/mobile/src';
// A layer imports only the layers after it. `services` and `ui` share a rank and do not import each other.
const LAYERS = ['app', 'features', 'components', 'hooks', 'services|ui', 'db', 'platform'];

const createRule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    createRule('no-cycles', {}, { circular: true }),
    ...LAYERS.slice(1).map((layer, index) =>
      createRule(
        'imports-point-down',
        { path: `${SOURCE_ROOT}/(${layer})/` },
        { path: `${SOURCE_ROOT}/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    createRule('ui-is-stateless', { path: `${SOURCE_ROOT}/ui/` }, { path: `${SOURCE_ROOT}/(services|db)/` }),
    createRule(
      'services-have-no-react',
      { path: `${SOURCE_ROOT}/(services|db)/` },
      { path: `${SOURCE_ROOT}/ui/|node_modules/react(-native)?/` },
    ),
    createRule(
      'features-are-independent',
      { path: `${SOURCE_ROOT}/features/([^/]+)/` },
      { path: `${SOURCE_ROOT}/features/`, pathNot: `${SOURCE_ROOT}/features/$1/` },
    ),
    createRule(
      'native-adapters-come-from-the-entry-point',
      { path: '^apps/mobile/(src|dev)/', pathNot: `${SOURCE_ROOT}/platform/native/` },
      { path: `${SOURCE_ROOT}/platform/native/` },
    ),
    createRule(
      'source-has-no-fakes',
      { path: '^[^/]+/[^/]+/src/' },
      { path: '^[^/]+/[^/]+/(dev|test)/|^test-support/' },
    ),
    createRule('packages-are-pure', { path: '^packages/[^/]+/src/' }, { path: '^apps/|node_modules/react(-native)?/' }),
    createRule('phone-code-has-no-node', { path: '^(packages/[^/]+|apps/mobile)/src/' }, { dependencyTypes: ['core'] }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(android|ios|build)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
    },
  },
};
