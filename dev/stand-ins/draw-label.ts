import { writeUdi, type Labelled } from '@iol/domain';
import { toBuffer } from 'bwip-js/node';

const onWhite = { backgroundcolor: 'ffffff', paddingwidth: 8, paddingheight: 8 };

/** A PNG of the GS1 DataMatrix on the unit's box. */
export function drawLabel(unit: Labelled): Promise<Buffer> {
  return toBuffer({ bcid: 'gs1datamatrix', text: writeUdi(unit), scale: 3, ...onWhite });
}

/** A PNG of a 1D code: GS1-128 for bracketed text, and otherwise Code 128. */
export function drawBarcode(text: string): Promise<Buffer> {
  return toBuffer({
    bcid: text.startsWith('(') ? 'gs1-128' : 'code128',
    text,
    scale: 2,
    height: 15,
    ...onWhite,
    paddingwidth: 12,
  });
}
