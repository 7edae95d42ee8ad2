import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from './react-native-web.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 1000 },
  }),
);
