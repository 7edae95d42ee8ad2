import { importColumnsOf, importHeadings, type ImportColumn, type ImportKind } from '@iol/domain';
import { fold, showCell } from '../cells/text';
import { fileFaults, type Fault } from '../faults';
import type { Cell } from '../table/table';

export interface Heading {
  /** As the file writes it. */
  text: string;
  /** Absent for a heading that the kind does not know. */
  column?: ImportColumn;
}

export interface HeadingMatcher {
  match(cells: Cell[]): Heading[];
  check(headings: Heading[]): { column: string; fault: Fault; isMissing?: boolean }[];
}

/** `N.º de serie (opcional)` and `numero_serie` are one heading. */
const keyOf = (heading: string): string =>
  fold(
    heading
      .replace(/\(.*\)|\[.*]/, '')
      .replace(/^\s*(n\.?[º°o]|n[uú]m\.?)(?!\p{L})/iu, 'numero')
      .replace(/[\s_-](de|del|do|da)[\s_-]/gi, ''),
  );

function keysOf(column: ImportColumn): string[] {
  const { es, pt, also = [] } = importHeadings[column];
  return [column, es, pt, ...also].map(keyOf);
}

function resembles(one: string, other: string): boolean {
  const [short = '', long = ''] = [one, other]
    .map((key) => key.replace(/^(numero|fecha|data)/, ''))
    .sort((a, b) => a.length - b.length);
  return (
    short.length >= 3 &&
    (long.includes(short) || (long.length - short.length <= 2 && long.startsWith(short.slice(0, 3))))
  );
}

export function headingsOf(kind: ImportKind): HeadingMatcher {
  const columns = importColumnsOf(kind);
  const byKey = new Map(columns.flatMap(({ column }) => keysOf(column).map((key) => [key, column])));

  return {
    match: (cells) => cells.map(showCell).map((text) => ({ text, column: byKey.get(keyOf(text)) })),

    check(headings) {
      const absent = columns.filter(({ column }) => !headings.some((heading) => heading.column === column));
      const missing = absent
        .filter(({ isRequired }) => isRequired)
        .map(({ column }) => ({ column, fault: fileFaults.missingColumn(importHeadings[column]), isMissing: true }));

      const wrong = headings.flatMap(({ text, column }, place) => {
        const isRepeat = column && headings.findIndex((heading) => heading.column === column) < place;
        if (isRepeat) return { column: text, fault: fileFaults.repeatedColumn };
        // Ignoring a misspelt `cylinder` would turn toric lenses into plain ones.
        const meant =
          !column &&
          absent.find((each) => !each.isRequired && keysOf(each.column).some((key) => resembles(key, keyOf(text))));
        return meant ? { column: text, fault: fileFaults.misspeltColumn(importHeadings[meant.column]) } : [];
      });
      return [...missing, ...wrong];
    },
  };
}
