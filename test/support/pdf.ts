import { extractText } from 'unpdf';

/** Each page's text, with every run of white space as one space. */
export async function pdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return Array.from(text, (page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(' ');
