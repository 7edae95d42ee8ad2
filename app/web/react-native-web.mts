import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

// Third parties ship `.web.js` twins, and JSX in plain `.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export function reactNativeWeb(mode: string): UserConfig {
  return {
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: mode === 'development' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: { rolldownOptions: { moduleTypes } },
    worker: { format: 'es' },
  };
}
