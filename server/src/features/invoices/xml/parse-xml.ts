import { setImmediate } from 'node:timers/promises';
import sax, { type Tag } from 'sax';
import { XmlElement } from './xml-element';

export const MAX_XML_MEGABYTES = 20;
const MAX_NODES = 750_000;
const MAX_DEPTH = 50;
const MAX_TAG_LENGTH = 8192;
// The parser checks the size of its own buffers only between writes, when other requests also get their turn.
const CHUNK = 65_536;

export class XmlRefusal extends Error {
  readonly fault: 'malformed' | 'doctype' | 'too_large' | 'too_complex' | 'unknown_format';
  readonly line: number;

  constructor(fault: XmlRefusal['fault'], line = 1) {
    super(fault);
    this.fault = fault;
    this.line = line;
  }
}

/** The document, whose one child is the root. Throws an `XmlRefusal` at the first fault, before memory runs away. */
export async function parseXml(text: string): Promise<XmlElement> {
  const options = { position: true, strictEntities: true };
  const parser = sax.parser(true, options);
  const document = new XmlElement('');
  const open = [document];
  let nodes = 0;

  function stop(fault: XmlRefusal['fault']): never {
    throw new XmlRefusal(fault, parser.line + 1);
  }
  function countNode(): void {
    if (++nodes > MAX_NODES || open.length > MAX_DEPTH) stop('too_complex');
  }

  parser.onerror = () => stop('malformed');
  parser.ondoctype = parser.onsgmldeclaration = () => stop('doctype');
  parser.onattribute = () => {
    countNode();
    if (parser.position - parser.startTagPosition > MAX_TAG_LENGTH) stop('too_complex');
  };
  parser.onopentag = (tag) => {
    countNode();
    if (open.length === 1 && document.children.length > 0) stop('malformed');
    const { name, attributes } = tag as Tag;
    const element = new XmlElement(name.slice(name.indexOf(':') + 1), attributes.currencyID?.trim());
    open.at(-1)?.children.push(element);
    open.push(element);
  };
  parser.onclosetag = () => open.pop();
  parser.ontext = parser.oncdata = (piece) => {
    countNode();
    (open.at(-1) ?? document).content += piece.replace(/\s+/g, ' ');
  };

  if (text.length > MAX_XML_MEGABYTES * 2 ** 20) stop('too_large');
  for (let start = 0; start < text.length; start += CHUNK) {
    parser.write(text.slice(start, start + CHUNK));
    await setImmediate();
  }
  parser.close();
  return document;
}
