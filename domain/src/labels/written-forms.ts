import type { Day } from '../dates';
import { joinFields, readElement, type LabelFields } from './fields';
import { toGtin14 } from './gtin';

/** `(01)09521234500018(17)290531(21)SN7K2`, as printed under the symbol. */
export function readBracketed(text: string, today: Day): LabelFields | null {
  const elements = text.split(/(?=\(\d{2,4}\))/).map((element) => {
    const close = element.indexOf(')');
    return readElement(element.slice(1, close), element.slice(close + 1).trim(), today);
  });
  return joinFields(elements);
}

/** A GS1 Digital Link: `https://any.host/01/09521234500018/21/SN7K2?17=290531`. */
export function readDigitalLink(text: string, today: Day): LabelFields | null {
  const link = /^https?:\/\/[^?#]+?\/01\/(\d+)((?:\/\d{2,4}\/[^/?#]+)*)\/?(\?[^#]*)?(?:#.*)?$/i.exec(text);
  const [, digits = '', path = '', query = ''] = link ?? [];
  const gtin = toGtin14(digits);
  if (!gtin) return null;

  const pairs = [...path.matchAll(/\/(\d+)\/([^/]+)/g), ...query.matchAll(/[?&](\d+)=([^&]*)/g)];
  try {
    const elements = pairs.map(([, ai = '', value = '']) => readElement(ai, decodeURIComponent(value), today));
    return joinFields([{ gtin }, ...elements]);
  } catch {
    return null; // A broken percent escape.
  }
}
