import type { TotalRow } from '@iol/domain';
import { drawRule, layOutRow, makeRoom, type Cell, type Pdf, type Row } from './cells';

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | null | undefined;
}

export interface Column<Item> extends Pick<Cell, 'width' | 'align' | 'style'> {
  heading: string;
  text(item: Item): string;
}

export const GAP = 12;
const PADDING = 5;
const FACTS_A_ROW = 2;
const ROOM_UNDER_HEADING = 80;

export function drawHeading(pdf: Pdf, text: string): void {
  const row = layOutRow(pdf, [{ text, style: 'heading' }]);
  pdf.y += PADDING;
  makeRoom(pdf, row.height + ROOM_UNDER_HEADING);
  row.draw();
  pdf.y += PADDING;
}

export function drawFacts(pdf: Pdf, facts: Fact[]): void {
  const given = facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
  for (let start = 0; start < given.length; start += FACTS_A_ROW) {
    const group = given.slice(start, start + FACTS_A_ROW);
    const labels = layOutRow(
      pdf,
      group.map(({ label }) => ({ text: label, style: 'label' })),
    );
    const values = layOutRow(
      pdf,
      group.map(({ value }) => ({ text: value })),
    );
    makeRoom(pdf, labels.height + values.height);
    labels.draw();
    values.draw();
    pdf.y += GAP;
  }
}

function drawRuled(pdf: Pdf, row: Row): void {
  pdf.y += PADDING;
  row.draw();
  pdf.y += PADDING;
  drawRule(pdf);
}

/** The headings are repeated on each page that the table reaches. */
export function drawTable<Item>(pdf: Pdf, columns: Column<Item>[], items: Item[]): void {
  const headings = layOutRow(
    pdf,
    columns.map((column) => ({ ...column, text: column.heading, style: 'label' })),
  );
  for (const [index, item] of items.entries()) {
    const row = layOutRow(
      pdf,
      columns.map((column) => ({ ...column, text: column.text(item) })),
    );
    const above = index === 0 ? headings.height + 2 * PADDING : 0;
    if (makeRoom(pdf, above + row.height + 2 * PADDING) || index === 0) drawRuled(pdf, headings);
    drawRuled(pdf, row);
  }
  pdf.y += GAP;
}

export function drawTotals(pdf: Pdf, totals: TotalRow[]): void {
  const rows = totals.map(({ label, value, isMain }) => {
    const look = { align: 'right', style: isMain ? 'strong' : 'body' } as const;
    return layOutRow(pdf, [
      { ...look, text: label },
      { ...look, text: value, width: 146 },
    ]);
  });
  makeRoom(
    pdf,
    rows.reduce((height, row) => height + row.height + PADDING, 0),
  );
  for (const row of rows) {
    makeRoom(pdf, row.height);
    row.draw();
    pdf.y += PADDING;
  }
}
