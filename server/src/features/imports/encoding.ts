import { isAscii } from 'node:buffer';
import { chardet } from 'jschardet';

const includeEncodings = ['UTF-8', 'windows-1252', 'UTF-16', 'UTF-16LE', 'UTF-16BE'];
const BLOCK_BYTES = 2048;

/** A whole file would hold up other requests for a second, and its first accent may come in the last row. */
function aroundFirstAccent(file: Buffer): Buffer {
  let start = 0;
  while (start + 2 * BLOCK_BYTES < file.length && isAscii(file.subarray(start, start + BLOCK_BYTES)))
    start += BLOCK_BYTES;
  return file.subarray(start, start + 2 * BLOCK_BYTES);
}

/** Null for what is not text. */
export const encodingOf = (file: Buffer): string | null =>
  chardet.detect(aroundFirstAccent(file), { includeEncodings }).encoding;
