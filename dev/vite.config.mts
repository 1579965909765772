import {fileURLToPath} from 'node:url';

import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  resolve: {tsconfigPaths: true},
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
