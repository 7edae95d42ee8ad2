import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// PDF.js is a large ES module that patches globals, so it runs outside Jest's sandbox.
const reader = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));`;

/** Each page's text, with every run of white space as one space. */
export async function pdfPages(bytes) {
  const reading = promisify(execFile)(process.execPath, ['--input-type=module', '--eval', reader]);
  reading.child.stdin.end(bytes);
  return JSON.parse((await reading).stdout).map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(' ');
