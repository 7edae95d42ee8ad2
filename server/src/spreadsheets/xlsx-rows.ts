import { dayIn, timeIn } from '@iol/domain';
import type { Column, Value } from './table';
import { escapeXml, styleOf } from './xlsx-parts';

const DAY_MS = 86_400_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const lettersOf = (index: number): string =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

// An inline string is never read as a formula or a number.
const text = (value: string, style: number): string => `s="${style}" t="inlineStr"><is><t>${escapeXml(value)}</t></is>`;

function rowOf(number: number, cells: string[]): string {
  const placed = cells.map((cell, index) => cell && `<c r="${lettersOf(index)}${number}" ${cell}</c>`);
  return `<row r="${number}">${placed.join('')}</row>`;
}

export const headingRow = (columns: Column[]): string =>
  rowOf(
    1,
    columns.map(({ heading }) => text(heading, styleOf.heading)),
  );

export function rowWriter(columns: Column[], timeZone: string): (number: number, row: Record<string, Value>) => string {
  // Asking Intl for each cell would take longer than all the rest.
  const offsets = new Map<string, number>();
  function offsetAt(instant: string): number {
    const hour = `${instant.slice(0, 13)}:00Z`;
    const offset =
      offsets.get(hour) ?? Date.parse(`${dayIn(hour, timeZone)}T${timeIn(hour, timeZone)}Z`) - Date.parse(hour);
    offsets.set(hour, offset);
    return offset;
  }

  function cellOf({ type, words }: Column, value: string): string {
    if (!value) return '';
    if (!type) return text(words?.[value] ?? value, styleOf.text);
    if (type === 'number' || type === 'power') return `s="${styleOf[type]}"><v>${value}</v>`;
    const wallClock = Date.parse(value) + (type === 'instant' ? offsetAt(value) : 0);
    return `s="${styleOf[type]}"><v>${(wallClock - EXCEL_EPOCH) / DAY_MS}</v>`;
  }

  return (number, row) =>
    rowOf(
      number,
      columns.map((column) => cellOf(column, String(row[column.name] ?? ''))),
    );
}
