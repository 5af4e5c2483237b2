import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PORT = 3000;

// React Native libraries ship their browser implementation in `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// Some of them also publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated reads a hook's dependencies from the closure that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude:
          /node_modules\/(?!react-native-(gesture-handler|zoom-toolkit)\/)/,
      },
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(source, filename) {
      const output = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return output?.code ? { code: output.code, map: output.map } : null;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: '../../assets',
  clearScreen: false,
  plugins: [workletsPlugin],
  server: { port: PORT, strictPort: true },
  preview: { port: PORT, strictPort: true },
  define: {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    // The app is one bundle, as on a phone.
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      checks: { bundlerTimings: false, moduleLevelDirective: false },
    },
  },
}));
