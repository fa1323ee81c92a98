import react from '@vitejs/plugin-react';
import {resolve} from 'node:path';
import {defineConfig} from 'vite';

const root = import.meta.dirname;
// Libraries ship their browser code under these extensions; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-qrcode-svg ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig({
  root,
  plugins: [react()],
  // Development builds of React and its libraries log the warnings that the tests check for.
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  server: {strictPort: true},
  preview: {strictPort: true},
  build: {
    outDir: resolve(root, '../../build/preview'),
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'tv.html', 'tv-states.html', 'phone.html'].map(
        page => resolve(root, page),
      ),
    },
  },
});
