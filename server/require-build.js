// Loaded ahead of the built programs, because Node's own message for a missing one says nothing of what to do.
import { existsSync } from 'node:fs';

const built = ['dist/start.js', 'dist/admin.js', '../app/dist/web/index.html', '../backoffice/dist/index.html'];

if (!built.every((path) => existsSync(new URL(path, import.meta.url)))) {
  console.error('There is no build yet. Run: npm run build');
  process.exit(1);
}
