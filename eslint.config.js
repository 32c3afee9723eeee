const fs = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['./app'],
  ['./src/features'],
  ['./src/components', './src/data', './src/device', './src/navigation'],
  ['./src/design-system', './src/i18n'],
  ['./src/domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const featureZones = fs.readdirSync(`${__dirname}/src/features`).map((feature, _, features) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [feature, ...(feature === 'checkout' ? [] : features.map(name => `${name}/index.ts`))],
  message: 'Import a feature through its index.ts. Checkout imports no other feature.',
}));

const productionZone = { target: ['./index.ts', './app', './src'], from: ['./dev', './test'] };

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/**', '**/.expo/**', 'ios', 'android', 'src/data/api/schema.ts'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc checks these, and they would parse node_modules.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [productionZone, ...layerZones, ...featureZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^border(StartEnd|EndStart)Radius$/]',
          message:
            'React Native 0.86 swaps borderStartEndRadius and borderEndStartRadius on Android.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME; the barrel adds 2 MB to the bundle.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo)' }] }] },
  },
]);
