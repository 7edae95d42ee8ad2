import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { precompress } from '../precompress.mts';

export default defineConfig({
  base: '/admin/',
  plugins: [react(), precompress()],
  build: { chunkSizeWarningLimit: 1000 },
});
