import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// `.web.js` selects the browser files of libraries. The project has none of its own.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /apps\/mobile\/src\/.*\.tsx?$/, code: 'react-native-reanimated' },
    async handler(code, filename) {
      const options = { filename, babelrc: false, configFile: false, sourceMaps: true };
      const result = await transformAsync(code, { ...options, plugins: ['react-native-worklets/plugin'] });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, 'dev'),
  plugins: [react(), workletsPlugin],
  envPrefix: 'MAP_STYLE_',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions: EXTENSIONS, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'], rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  worker: { format: 'es' },
  build: { outDir: '../build/browser', emptyOutDir: true, chunkSizeWarningLimit: 4000, reportCompressedSize: false },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.APP_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api/': { target: `http://127.0.0.1:${process.env.PORT ?? 3000}`, rewrite: (url) => url.slice('/api'.length) },
    },
  },
}));
