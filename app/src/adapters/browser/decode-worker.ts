import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { SeenCode } from '../../ports';

// By default the library fetches its WebAssembly from a CDN.
void prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true });

const options: ReaderOptions = {
  formats: ['DataMatrix', 'QRCode', 'Code128', 'Code39', 'EAN13', 'UPCA'],
  textMode: 'Plain',
  maxNumberOfSymbols: 4,
};

const context = new OffscreenCanvas(1, 1).getContext('2d', {
  willReadFrequently: true,
}) as OffscreenCanvasRenderingContext2D;

let framesSeen = 0;

async function decode(frame: ImageBitmap): Promise<SeenCode[]> {
  const { width, height } = frame;
  Object.assign(context.canvas, { width, height });
  // A label in shadow on a white box reads as all black, so every other frame is brightened.
  context.filter = framesSeen++ % 2 ? 'brightness(1.5)' : 'none';
  context.drawImage(frame, 0, 0);
  frame.close();
  const results = await readBarcodes(context.getImageData(0, 0, width, height), options);
  // The leading separator, which ML Kit gives too, tells the label reader that none was lost.
  return results.map(({ text, format, contentType }) => ({
    text: contentType === 'GS1' ? `\u001d${text}` : text,
    isMatrix: format === 'DataMatrix' || format === 'QRCode',
  }));
}

addEventListener(
  'message',
  ({ data, ports: [reply] }: MessageEvent<ImageBitmap>) =>
    void decode(data).then((codes) => reply?.postMessage(codes), reportError),
);
