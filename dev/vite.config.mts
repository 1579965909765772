import {fileURLToPath} from 'node:url';

import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

// Babel is most of the build's time, so it skips the libraries that hold no worklet.
const WITHOUT_WORKLETS =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler|actions-sheet)\/)/;

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [
    rnw({
      exclude: WITHOUT_WORKLETS,
      babel: {plugins: ['react-native-worklets/plugin']},
    }),
  ],
  resolve: {tsconfigPaths: true},
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
