import { posix } from 'node:path';
import { fileFaults, Unreadable } from '../faults';
import { readNumberFormats, type NumberFormat } from './number-formats';
import { openWorkbook, type Attributes, type ReadPart } from './open-workbook';
import type { Cell, TableListener } from './table';

const MAX_COLUMNS = 256;

interface Workbook {
  visibleSheets: (string | undefined)[];
  strings: string[];
  formats: (NumberFormat | undefined)[];
}

const unescape = (text: string): string =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

// `rPh` holds a pronunciation guide, which the cell does not show.
const isShownText = (name: string, parent: string | undefined): boolean => name === 't' && parent !== 'rPh';

async function readWorkbook(readPart: ReadPart): Promise<Workbook> {
  const links: Attributes[] = [];
  await readPart('/xl/_rels/workbook.xml.rels', { open: (_, link) => link.Target && links.push(link) });
  const pathOf = (link?: Attributes): string | undefined => link?.Target && posix.resolve('/xl', link.Target);
  const partOfType = (type: string): string | undefined => pathOf(links.find(({ Type }) => Type?.endsWith(type)));
  const linkById = new Map(links.map((link) => [link.Id, link]));

  const visibleSheets: Workbook['visibleSheets'] = [];
  let countsFrom1904 = false;
  await readPart('/xl/workbook.xml', {
    open(name, { id, state = 'visible', date1904 }) {
      if (date1904 === '1' || date1904 === 'true') countsFrom1904 = true;
      if (name === 'sheet' && state === 'visible') visibleSheets.push(pathOf(linkById.get(id)));
    },
  });
  if (visibleSheets.length === 0) throw new Unreadable(fileFaults.notATable);

  const strings: string[] = [];
  const runs: string[] = [];
  await readPart(partOfType('/sharedStrings'), {
    close(name, text, parent) {
      if (isShownText(name, parent)) runs.push(text);
      if (name === 'si') strings.push(unescape(runs.splice(0).join('')));
    },
  });
  return { visibleSheets, strings, formats: await readNumberFormats(readPart, partOfType('/styles'), countsFrom1904) };
}

function toCell({ t: type = 'n', s: style = '0' }: Attributes, stored: string, { strings, formats }: Workbook): Cell {
  if (stored === '') return '';
  if (type === 's') return strings[Number(stored)] ?? '#REF!';
  if (type === 'b') return String(stored === '1');
  if (type === 'd') return stored.slice(0, 10);
  if (type !== 'n' || !Number.isFinite(Number(stored))) return unescape(stored);
  return formats[Number(style)]?.(Number(stored)) ?? Number(stored);
}

/** `C7` is in column 2. */
const columnOf = (address: string): number =>
  [...address.replace(/\d+/, '')].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;

/** Spreadsheet libraries load a sheet whole or hide its percent formats, so this reads the XML as it unpacks. */
export async function readXlsx(file: Buffer, listener: TableListener): Promise<void> {
  const { readPart, countFilledRows } = await openWorkbook(file, listener);
  const workbook = await readWorkbook(readPart);

  for (const [sheet, path] of workbook.visibleSheets.entries()) {
    let rowsBelow = await countFilledRows(path);
    let number = 0;
    let column = -1;
    let cells: Cell[] = [];
    let cell: Attributes = {};
    let stored = '';
    await readPart(path, {
      open(name, attributes) {
        if (name === 'row') [number, column, cells] = [parseInt(attributes.r ?? '') || number + 1, -1, []];
        if (name === 'c') [cell, column, stored] = [attributes, attributes.r ? columnOf(attributes.r) : column + 1, ''];
      },
      close(name, text, parent) {
        // Stands until the formula's result follows, which a file that no spreadsheet has opened may lack.
        if (name === 'f') stored = '#N/A';
        else if (name === 'v' && (text || cell.t === 'str')) stored = text;
        else if (isShownText(name, parent)) stored += text;
        else if (name === 'c' && stored && column < MAX_COLUMNS) cells[column] = toCell(cell, stored, workbook);
        else if (name === 'row') {
          if (cells.length > 0) rowsBelow--;
          const withBlanks = Array.from(cells, (each) => each ?? '');
          listener.onRow({ sheet, number, cells: withBlanks, mayBeShifted: false, rowsBelow });
        }
      },
    });
  }
}
