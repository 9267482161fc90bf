import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const WEB_FIRST_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
];

/** React Native packages publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Compiles Reanimated callbacks with the Babel plugin that Metro also runs. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin, react()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: WEB_FIRST_EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: WEB_FIRST_EXTENSIONS },
    },
  },
  build: {
    rolldownOptions: { moduleTypes: MODULE_TYPES },
    reportCompressedSize: false,
  },
}));
