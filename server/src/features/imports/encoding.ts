import { chardet } from 'jschardet';

const includeEncodings = ['UTF-8', 'windows-1252', 'UTF-16', 'UTF-16LE', 'UTF-16BE'];

/** Null for what is not text. The first accent may come in the last row, so the whole file counts. */
export const encodingOf = (file: Buffer): string | null =>
  chardet.detect(file, { includeEncodings, maxBytes: file.length + 1 }).encoding;
