import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPdfPlugin } from './preview/vite/pdfPlugin.mts';
import { createWorkletsPlugin } from './preview/vite/workletsPlugin.mts';

// Libraries ship their own `.web.js` files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  };

  return {
    root: import.meta.dirname,
    cacheDir: '../.cache/vite',
    plugins: [createWorkletsPlugin(), react(), createPdfPlugin()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: {
      outDir: '../.cache/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
});
