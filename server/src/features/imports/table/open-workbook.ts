import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { fileFaults, Unreadable } from '../faults';
import { MAX_ROW_LENGTH, type TableListener } from './table';

const MEBIBYTE = 1024 * 1024;
// Enough for the most rows in the wordiest XML. Sheets pass through memory; the other parts stay in it.
const MAX_UNPACKED_BYTES = 250 * MEBIBYTE;
const MAX_KEPT_PART_BYTES = 50 * MEBIBYTE;
const MAX_PARTS = 2000;
const ROW_DEPTH = 3;
const MAX_DEPTH = 50;

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace's prefix. `text` is all the text since the last tag opened. */
interface XmlListener {
  open?(name: string, attributes: Attributes): void;
  close?(name: string, text: string, parent: string | undefined): void;
}

/** Reads nothing without a path. */
export type ReadPart = (path: string | undefined, listener: XmlListener) => Promise<void>;

interface WorkbookParts {
  readPart: ReadPart;
  /** Of a sheet that is still to be read. It parses nothing, and so is many times quicker than reading them. */
  countFilledRows(path: string | undefined): Promise<number>;
}

function damaged(): never {
  throw new Unreadable(fileFaults.notATable);
}

function tooLarge(): never {
  throw new Unreadable(fileFaults.unpacksTooLarge);
}

async function* orDamaged<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* items;
  } catch {
    damaged();
  }
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

async function parseXml(chunks: AsyncIterable<string>, { open, close }: XmlListener): Promise<void> {
  const path: string[] = [];
  let text = '';
  let unfinished = 0;
  const parser = new Parser()
    .on('error', damaged)
    .on('text', (value, decode) => (text += decode(value)))
    .on('cdata', (value) => (text += value))
    .on('openTag', (name, readAttributes, decode) => {
      if (path.push(localName(name)) > MAX_DEPTH) damaged();
      const attributes: Attributes = {};
      for (const [key, value] of Object.entries(readAttributes())) attributes[localName(key)] = decode(value);
      text = '';
      open?.(localName(name), attributes);
    })
    .on('closeTag', (name) => {
      if (path.length <= ROW_DEPTH) unfinished = 0;
      path.pop();
      close?.(localName(name), text, path.at(-1));
    });

  for await (const chunk of chunks) {
    if ((unfinished += chunk.length) > MAX_ROW_LENGTH) tooLarge();
    parser.write(chunk);
  }
  parser.end();
}

const ROW_END = /<\/(?:\w+:)?row>/;
const VALUE_END = /[^>]<\/(?:\w+:)?[vt]>/;

async function countRowsWithValues(chunks: AsyncIterable<string>): Promise<number> {
  let count = 0;
  let unfinished = '';
  for await (const chunk of chunks) {
    const rows = (unfinished + chunk).split(ROW_END);
    // Empty rows close themselves, so what is unfinished could grow without end.
    unfinished = rows.pop()?.slice(-chunk.length) ?? '';
    count += rows.filter((row) => VALUE_END.test(row)).length;
  }
  return count;
}

/** The declared sizes can be trusted, because yauzl stops a part that outgrows its own. */
export async function openWorkbook(file: Buffer, { onProgress }: TableListener): Promise<WorkbookParts> {
  const zip = await yauzl.fromBufferPromise(file).catch(damaged);
  if (zip.entryCount > MAX_PARTS) tooLarge();

  const parts = new Map<string, yauzl.Entry>();
  let [total, done] = [0, 0];
  for await (const part of orDamaged(zip.eachEntry())) {
    const isSheet = /worksheets\//i.test(part.fileName);
    total += part.uncompressedSize;
    if (total > MAX_UNPACKED_BYTES || (!isSheet && part.uncompressedSize > MAX_KEPT_PART_BYTES)) tooLarge();
    parts.set(`/${part.fileName.toLowerCase()}`, part);
  }

  async function* unpack(path: string, onChunk?: (bytes: number) => Promise<void>): AsyncGenerator<string> {
    const part = parts.get(path.toLowerCase()) ?? damaged();
    const stream = await zip.openReadStreamPromise(part).catch(damaged);
    const decoder = new TextDecoder();
    let checksum = 0;
    for await (const chunk of orDamaged<Buffer>(stream)) {
      checksum = crc32(chunk, checksum);
      yield decoder.decode(chunk, { stream: true });
      await Promise.all([onChunk?.(chunk.length), setImmediate()]);
    }
    if (checksum !== part.crc32) damaged();
  }

  return {
    async readPart(path, listener) {
      if (!path) return;
      const chunks = unpack(path, (bytes) => onProgress((done += bytes) / total));
      await parseXml(chunks, listener);
      // Each is read once, however often the workbook names it.
      parts.delete(path.toLowerCase());
    },
    countFilledRows: async (path) => (path ? countRowsWithValues(unpack(path)) : 0),
  };
}
