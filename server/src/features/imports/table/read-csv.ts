import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { encodingOf } from '../encoding';
import { fileFaults, Unreadable } from '../faults';
import { MAX_ROW_LENGTH, SLICE_BYTES, type TableListener } from './table';

const HEAD_BYTES = 16 * 1024;

/** Counting separators would be misled by titles and decimal commas, so the headings decide. */
function findDelimiter(head: string, { countHeadings }: TableListener): string {
  const tried = [';', ',', '\t', '|'].map((delimiter) => {
    const rows = head.split(/[\r\n]+/, 50).flatMap((line) => Papa.parse<string[]>(line, { delimiter }).data);
    return { delimiter, headings: Math.max(0, ...rows.map(countHeadings)) };
  });
  return tried.reduce((best, each) => (each.headings > best.headings ? each : best)).delimiter;
}

/** Drops the quotes of `a; "b"`, and what exporters add to keep a value as text: `="007"` and `'007`. */
const unwrap = (field: string): string => field.replace(/^(?:\s+|=)"(.*)"\s*$|^'(?=[\d=+@-])/, '$1');

export async function readCsv(file: Buffer, listener: TableListener): Promise<void> {
  const encoding = encodingOf(file);
  if (!encoding) throw new Unreadable(fileFaults.notATable);
  const decoder = iconv.getDecoder(encoding);
  const head = iconv.decode(file.subarray(0, HEAD_BYTES), encoding);

  // Excel does not show a `sep=;` line, so it has no row number.
  let number = /^"?sep=/i.test(head) ? -1 : 0;
  let unfinished = 0;

  async function* slices(): AsyncGenerator<string> {
    let afterReturn = false;
    for (let start = 0; start < file.length; start += SLICE_BYTES) {
      const text = decoder.write(file.subarray(start, start + SLICE_BYTES));
      if ((unfinished += text.length) > MAX_ROW_LENGTH) throw new Unreadable(fileFaults.brokenQuotes, number + 1);
      yield (afterReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
      afterReturn = text.endsWith('\r');
      await Promise.all([listener.onProgress(start / file.length), setImmediate()]);
    }
    yield `${decoder.end() ?? ''}\n`;
  }

  const source = Readable.from(slices());
  await new Promise((complete, error) =>
    Papa.parse<string[]>(source, {
      delimiter: findDelimiter(head, listener),
      newline: '\n',
      step({ data, errors }) {
        number++;
        unfinished = 0;
        if (errors.length > 0) throw new Unreadable(fileFaults.brokenQuotes, number);
        listener.onRow({ sheet: 0, number, cells: data.map(unwrap), mayBeShifted: true });
      },
      complete,
      error,
    }),
  ).finally(() => source.on('error', () => undefined).destroy());
}
