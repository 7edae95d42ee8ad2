import { randomUUID } from 'node:crypto';
import { mkdir, open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from '../ports';

export function diskFiles(directory: string): FileStore {
  return {
    async save(bytes) {
      const key = randomUUID();
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(join(directory, key), bytes, { flush: true, mode: 0o600 });
      return key;
    },
    async open(key) {
      const file = await open(join(directory, key));
      return file.createReadStream();
    },
  };
}
