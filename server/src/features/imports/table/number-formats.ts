import type { ReadPart } from './open-workbook';
import type { Cell } from './table';

/** Turns a stored number into what its cell shows. */
export type NumberFormat = (value: number) => Cell;

const DAY_MS = 86_400_000;

// ECMA-376 part 1, 18.8.30: formats that a workbook uses without defining them.
const builtIn = { 9: '0%', 10: '0%', 14: 'dmy', 15: 'dmy', 16: 'dm', 17: 'my', 22: 'dmy' };

function formatOf(code: string, epoch: number): NumberFormat | undefined {
  const symbols = code.replace(/"[^"]*"|\[[^\]]*]|[\\_*].|general/gi, '').toLowerCase();
  if (symbols.includes('%')) return (value) => `${Number((value * 100).toPrecision(12))}%`;
  if (/^0{2,}$/.test(code))
    return (value) => (/^\d{1,15}$/.test(String(value)) ? String(value).padStart(code.length, '0') : value);
  if (!/[dy]/.test(symbols)) return undefined;

  return (value) => {
    const date = new Date(epoch + Math.floor(value + 1e-8) * DAY_MS);
    if (Number.isNaN(date.getTime())) return value;
    // Typing 05/2029 stores the first of the month, a day that nobody gave.
    const lacksDay = !symbols.includes('d') && date.getUTCDate() === 1;
    return lacksDay ? Object.assign(date, { lacksDay }) : date;
  };
}

/** By the style number that a cell gives. */
export async function readNumberFormats(
  readPart: ReadPart,
  path: string | undefined,
  countsFrom1904: boolean,
): Promise<(NumberFormat | undefined)[]> {
  const epoch = Date.parse(countsFrom1904 ? '1904-01-01' : '1899-12-30');
  const byId = new Map(Object.entries(builtIn).map(([id, code]) => [id, formatOf(code, epoch)]));
  const formats: (NumberFormat | undefined)[] = [];
  let section = '';
  await readPart(path, {
    open(name, { numFmtId = '', formatCode = '' }) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) section = name;
      if (section === 'numFmts' && name === 'numFmt') byId.set(numFmtId, formatOf(formatCode.slice(0, 255), epoch));
      if (section === 'cellXfs' && name === 'xf') formats.push(byId.get(numFmtId));
    },
  });
  return formats;
}
