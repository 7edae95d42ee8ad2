export type Pdf = PDFKit.PDFDocument;

const colours = { ink: '#10262E', muted: '#566B73', brand: '#0B6477', line: '#C9D5D9' };

const styles = {
  title: { font: 'bold', size: 16, colour: colours.ink },
  heading: { font: 'bold', size: 11, colour: colours.brand },
  strong: { font: 'bold', size: 11, colour: colours.ink },
  body: { font: 'regular', size: 9, colour: colours.ink },
  label: { font: 'bold', size: 8, colour: colours.muted },
  caption: { font: 'regular', size: 8, colour: colours.muted },
};

export interface Cell {
  text: string;
  style?: keyof typeof styles;
  /** In points. Cells without one share what is left of the page's width. */
  width?: number;
  align?: 'left' | 'right';
}

/** Cells side by side, measured. Everything on a page is made of these. */
export interface Row {
  height: number;
  /** Draws at the current height and moves below. */
  draw(): void;
}

const GUTTER = 10;

// A tab or a carriage return has no glyph, and a separate accent sits badly on its letter.
const printable = (text: string): string => text.normalize('NFC').replace(/\r\n?/g, '\n').replace(/\t/g, ' ');

function inStyle(pdf: Pdf, { style = 'body' }: Cell): Pdf {
  const { font, size, colour } = styles[style];
  return pdf.font(font).fontSize(size).fillColor(colour);
}

export function layOutRow(pdf: Pdf, cells: Cell[]): Row {
  const { left, right } = pdf.page.margins;
  const spare = cells.reduce((room, { width = 0 }) => room - width, pdf.page.width - left - right + GUTTER);
  const share = spare / cells.filter(({ width }) => !width).length;

  let edge = left;
  const placed = cells.map((cell) => {
    const [x, text] = [edge, printable(cell.text)];
    edge += cell.width ?? share;
    const options = { width: edge - x - GUTTER, align: cell.align, lineGap: 1.5 };
    return { cell, x, text, options, height: inStyle(pdf, cell).heightOfString(text, options) };
  });
  // The tallest goes last, because it alone may run on to the next page.
  placed.sort((one, other) => one.height - other.height);

  return {
    height: placed.at(-1)?.height ?? 0,
    draw() {
      const top = pdf.y;
      for (const { cell, x, text, options } of placed) inStyle(pdf, cell).text(text, x, top, options);
    },
  };
}

const MAX_KEPT_TOGETHER = 300;

/** Turns the page unless this height fits on it, and says whether it did. Something very tall may break instead. */
export function makeRoom(pdf: Pdf, height: number): boolean {
  const isFull = pdf.y + Math.min(height, MAX_KEPT_TOGETHER) > pdf.page.maxY();
  if (isFull) pdf.addPage();
  return isFull;
}

export function drawRule(pdf: Pdf): void {
  const { width, margins } = pdf.page;
  pdf
    .moveTo(margins.left, pdf.y)
    .lineTo(width - margins.right, pdf.y)
    .lineWidth(0.5)
    .stroke(colours.line);
}
