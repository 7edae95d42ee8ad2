import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { localeOf, type Language, type TotalRow } from '@iol/domain';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { drawFacts, drawHeading, drawTable, drawTotals, GAP, type Column, type Fact } from './blocks';
import { drawRule, layOutRow, type Pdf } from './cells';
import { drawDataMatrix } from './data-matrix';

export interface Cover {
  language: Language;
  issuer: string;
  title: string;
  /** A word for the top corner, such as "COPIA". */
  stamp?: string;
  /** A line or two at the foot of every page. */
  footer?: string;
  layout?: 'portrait' | 'landscape';
}

/** Each call draws below the one before, and turns the page when it must. */
export interface Page {
  heading(text: string): void;
  facts(facts: Fact[]): void;
  table<Item>(columns: Column<Item>[], items: Item[]): void;
  totals(totals: TotalRow[]): void;
  dataMatrix(elementString: string, caption: string): void;
}

// The fonts built into PDF stop at Windows-1252, which lacks even the minus sign of a negative power.
const fontFile = (name: string): string => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
// Given a path, pdfkit would parse the font for every document. Its types do not know that it takes a parsed one.
const parsedFont = (name: string): string => parseFont(readFileSync(fontFile(name))) as unknown as string;
const fonts = { regular: parsedFont('DejaVuSansCondensed'), bold: parsedFont('DejaVuSansCondensed-Bold') };

function drawTitle(pdf: Pdf, { issuer, title, stamp = '' }: Cover): void {
  layOutRow(pdf, [{ text: issuer, style: 'heading' }]).draw();
  pdf.y += GAP / 2;
  layOutRow(pdf, [
    { text: title, style: 'title' },
    { text: stamp, style: 'title', width: 130, align: 'right' },
  ]).draw();
  pdf.y += GAP;
  drawRule(pdf);
  pdf.y += GAP;
}

function drawFooters(pdf: Pdf, { title, footer = '' }: Cover): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    pdf.y = pdf.page.maxY() + GAP;
    // pdfkit starts a new page for any text below the margin.
    pdf.page.margins = { ...pdf.page.margins, bottom: 0 };
    layOutRow(pdf, [
      { text: `${title}\n${footer}`, style: 'caption' },
      { text: `${index + 1} / ${count}`, style: 'caption', width: 60, align: 'right' },
    ]).draw();
  }
}

export function drawDocument(cover: Cover, fill: (page: Page) => void): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    size: 'A4',
    layout: cover.layout,
    margins: { top: 48, left: 48, right: 48, bottom: 68 },
    font: fonts.regular,
    bufferPages: true,
    lang: localeOf[cover.language],
    displayTitle: true,
    info: { Title: cover.title, Author: cover.issuer },
  });
  for (const [name, file] of Object.entries(fonts)) pdf.registerFont(name, file);

  drawTitle(pdf, cover);
  fill({
    heading: (text) => drawHeading(pdf, text),
    facts: (facts) => drawFacts(pdf, facts),
    table: (columns, items) => drawTable(pdf, columns, items),
    totals: (totals) => drawTotals(pdf, totals),
    dataMatrix: (elementString, caption) => drawDataMatrix(pdf, elementString, caption),
  });
  drawFooters(pdf, cover);
  pdf.end();
  return buffer(pdf);
}
