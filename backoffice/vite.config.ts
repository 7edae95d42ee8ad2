import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { precompress } from '../precompress.mts';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), precompress()],
  // One script, so that no page is missing when the connection drops or the server is upgraded.
  build: { chunkSizeWarningLimit: 1300 },
});
