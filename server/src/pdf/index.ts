import type { Cover, Page } from './draw-document';

export type { Column } from './blocks';
export type { Page };

/** An A4 document. pdfkit and its fonts load with the first one, so that they do not slow the server's start. */
export async function drawPdf(cover: Cover, fill: (page: Page) => void): Promise<Uint8Array> {
  const { drawDocument } = await import('./draw-document');
  return drawDocument(cover, fill);
}
