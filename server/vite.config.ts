import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    // Shared chunks stay beside the entries, because they find the migrations by a relative path.
    assetsDir: '',
    rolldownOptions: { input: { start: 'src/entry/start.ts', admin: 'src/entry/admin.ts' } },
  },
});
