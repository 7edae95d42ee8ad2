import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: { input: { start: 'src/entry/start.ts', admin: 'src/entry/admin.ts' } },
  },
});
