import { readFileSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const SCALE = 2;
const [width, height] = [596 * SCALE, 842 * SCALE];

/** Paints the rectangles of a one-page A4 PDF, and decodes the barcodes that they make. */
export async function codesInPdf(bytes) {
  const streams = [...bytes.toString('latin1').matchAll(/\nstream\n(.*?)\nendstream/gs)];
  const drawing = streams.map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1'))).join('\n');
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const [, numbers] of drawing.matchAll(/^([\d. ]+) re$/gm)) {
    const [left, top, across, down] = numbers.split(' ').map((points) => points * SCALE);
    for (let row = Math.round(top); row < Math.round(top + down); row++) {
      data.fill(0, (row * width + Math.round(left)) * 4, (row * width + Math.round(left + across)) * 4);
    }
  }

  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
  });
  const codes = await readBarcodes({ data, width, height }, { formats: ['DataMatrix'], textMode: 'Plain' });
  return codes.map(({ symbologyIdentifier, text }) => symbologyIdentifier + text);
}
