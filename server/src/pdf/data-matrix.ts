// As an ES module, its named export `raw` is a kind of barcode and not this function.
import bwip from 'bwip-js/node';
import { GAP } from './blocks';
import { layOutRow, makeRoom, type Pdf } from './cells';

const SIDE = 72;

/** A GS1 DataMatrix in vectors, with its caption at the right. The gaps around it are its quiet zone. */
export function drawDataMatrix(pdf: Pdf, elementString: string, caption: string): void {
  // The library's GS1 mode would take a bracket inside a serial for the start of another field.
  const text = `\u001d${elementString}`.replaceAll('^', '^^').replaceAll('\u001d', '^FNC1');
  const [symbol] = bwip.raw({ bcid: 'datamatrix', text, parsefnc: true });
  const { pixs: modules, pixx: across } = symbol as { pixs: number[]; pixx: number };

  makeRoom(pdf, SIDE);
  const [left, top, size] = [pdf.page.margins.left, pdf.y, SIDE / across];
  for (const [index, isDark] of modules.entries()) {
    if (isDark) pdf.rect(left + (index % across) * size, top + Math.floor(index / across) * size, size, size);
  }
  pdf.fill('black');
  layOutRow(pdf, [{ text: '', width: SIDE + GAP }, { text: caption }]).draw();
  pdf.y = top + SIDE + GAP;
}
