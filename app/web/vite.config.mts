import { defineConfig, mergeConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { precompress } from '../../precompress.mts';
import { reactNativeWeb } from './react-native-web.mts';

const reloadsOffline = VitePWA({
  // A file of its own, because the server's content security policy allows no inline script.
  injectRegister: 'script-defer',
  manifest: {
    name: 'Gestión de LIO',
    short_name: 'LIO',
    description: 'Pedidos, existencias e implantes de lentes intraoculares',
    lang: 'es',
    theme_color: '#0B6477',
    background_color: '#F3F6F7',
    icons: [{ src: '/icon.svg', sizes: 'any', type: 'image/svg+xml' }],
  },
  workbox: {
    globPatterns: ['**/*.{js,css,html,wasm,png,svg}'],
    // Only an installation with a key fetches it.
    globIgnores: ['**/bugsnag-*.js'],
    navigateFallbackDenylist: [/^\/(api|admin|\.well-known)([/?]|$)/],
    // The first visit works offline at once. A later version waits for open pages to close: they need the old files.
    clientsClaim: true,
  },
});

// A `require` cannot be tree-shaken, and recyclerlistview requires react-native-web. Kept apart from our imports of
// the same index, it leaves the parts that only it brings out of the first download.
const requiredApart: Plugin = {
  name: 'react-native-web-required-apart',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native-web$/ },
    async handler(source, importer) {
      const index = importer?.includes('/recyclerlistview/') && (await this.resolve(source, importer));
      return index ? { ...index, id: `${index.id}?required` } : null;
    },
  },
};

// The manifest names the icon, so it gets no hash.
const assetFileNames = ({ names }: { names: string[] }): string =>
  names.includes('icon.svg') ? 'icon.svg' : 'assets/[name]-[hash][extname]';

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    plugins: [requiredApart, reloadsOffline, precompress()],
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      chunkSizeWarningLimit: 1000,
      rolldownOptions: { output: { assetFileNames } },
    },
  }),
);
