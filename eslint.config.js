const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Layers of src/, highest first. A layer imports only from the rows below its own. */
const LAYER_ROWS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store', 'constants'],
  ['workflows'],
  ['db', 'lib'],
  ['device'],
  ['planner'],
  ['model'],
];

const layerZones = LAYER_ROWS.flatMap((row, rowIndex) =>
  row.flatMap((layer) =>
    LAYER_ROWS.slice(0, rowIndex + 1)
      .flat()
      .filter((otherLayer) => otherLayer !== layer)
      .map((otherLayer) => ({ target: `./src/${layer}`, from: `./src/${otherLayer}` })),
  ),
);

const NETWORK_MESSAGE = 'Only src/device/adapters/http-feedback-sender.ts may use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = ['sendBeacon', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'openURL'];
const NETWORK_IMPORTS = { regex: '^(axios|expo/fetch|expo-updates|expo-web-browser)', message: NETWORK_MESSAGE };
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|@reduxjs|@/device/adapters)',
  message: 'This layer is plain TypeScript: no React and no Expo.',
};
const LIBRARY_IMPORTS = { regex: '^(?!@/|\\.)', message: 'The planner and unit arithmetic use no library.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', 'ios/', 'android/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      // The TypeScript compiler checks these, and they parse every imported library.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './bench', './server'] }] },
      ],
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...['globalThis', 'global', 'window'].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
      ],
    },
  },
  restrictImports(['src/**'], [NETWORK_IMPORTS, NODE_IMPORTS]),
  restrictImports(['src/{workflows,db,lib,model}/**'], [NETWORK_IMPORTS, NODE_IMPORTS, FRAMEWORK_IMPORTS]),
  restrictImports(['src/planner/**', 'src/lib/length/**'], [LIBRARY_IMPORTS]),
  restrictImports(['src/device/adapters/http-feedback-sender.ts'], [NODE_IMPORTS]),
]);
