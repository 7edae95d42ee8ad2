import { strFromU8, unzipSync } from 'fflate';
import { pdfText } from '../support/pdf';

export const isPdf = (body) => Buffer.isBuffer(body) && body.toString('latin1', 0, 4) === '%PDF';

/** All that an answer says, whether it is JSON, a CSV, an XLSX or a PDF. */
export async function textOf(body) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (isPdf(body)) return `${await pdfText(body)} ${body.toString('latin1')}`;
  if (body.toString('latin1', 0, 2) !== 'PK') return body.toString();
  return Object.values(unzipSync(body))
    .map((part) => strFromU8(part))
    .join('\n');
}
