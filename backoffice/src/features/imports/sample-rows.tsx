import type { Output } from '@iol/contract';
import {
  formatDay,
  formatDecimal,
  formatPower,
  formatRate,
  importChoicesIn,
  importColumnsOf,
  importHeadings,
  type ImportColumn,
  type ImportKind,
  type Language,
} from '@iol/domain';
import { Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { strings } from './strings';

const formats: Partial<Record<ImportColumn, (value: string, language: Language) => string>> = {
  dioptre: formatPower,
  cylinder: formatPower,
  expiry: formatDay,
  issuedAt: formatDay,
  dueAt: formatDay,
  qty: formatDecimal,
  total: formatDecimal,
  unitPrice: formatDecimal,
  taxRate: formatRate,
};

function show(value: unknown, column: ImportColumn, language: Language): string {
  const choices: Partial<Record<ImportColumn, Record<string, string>>> = importChoicesIn(language);
  const parts = [value ?? []].flat().map(String);
  return parts.map((part) => choices[column]?.[part] ?? formats[column]?.(part, language) ?? part).join(', ');
}

export function SampleRows({
  kind,
  sample = [],
}: {
  kind: ImportKind;
  sample: Output<'importFile'>['sample'];
}): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const columns = importColumnsOf(kind)
    .map(({ column }) => column)
    .filter((column) => sample.some(({ values }) => column in values));
  const head = [t.row, ...columns.map((column) => importHeadings[column][language])];
  const body = sample.map(({ row, values }) => [
    row,
    ...columns.map((column) => show(values[column], column, language)),
  ]);
  return (
    <Table.ScrollContainer minWidth={0} type="native" tabIndex={0}>
      <Table
        tabularNums
        captionSide="top"
        styles={{ table: { whiteSpace: 'nowrap' }, caption: { textAlign: 'left' } }}
        data={{ caption: t.sample, head, body }}
      />
    </Table.ScrollContainer>
  );
}
