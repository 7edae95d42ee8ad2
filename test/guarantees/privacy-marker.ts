import { isWrite, routes } from '@iol/contract';
import { textOf } from './file-text';
import { fieldsOf, valueAt, withValueAt } from './input-fields';

export const MARKER = 'ZQXPATIENT';
export const marked = new RegExp(MARKER, 'i');

// What a clinic types for the supplier to read. Any other free text is patient data, in a new route too.
const sharedText =
  /(^|\.)(line1|city|postalCode|room|purchaseOrder|comment|serial|lot|\w+Serial|key|model|models\.0)$|^scans\./;
// What picks out records in a read. Any other text there is a search, and people search by patient.
const selectingText = /^(after|code|number)$/;

const privateFields = new Map(
  Object.entries(routes).map(([name, route]) => {
    const exempt = isWrite(route) ? sharedText : selectingText;
    const isPrivate = (field) => route.access.roles && field.maxLength && !field.format && !exempt.test(field.name);
    return [name, fieldsOf(route).filter(isPrivate)];
  }),
);

function withMarker(input, { path }) {
  const typed = valueAt(input, path) ?? '';
  const hasPlace = valueAt(input, path.slice(0, -1));
  return hasPlace && !marked.test(typed) ? withValueAt(input, path, MARKER + typed) : input;
}

/** The same caller, who now types the marker into every private field, and keeps each answer in `answers`. */
export function planting(caller, who, answers) {
  async function send(name, input = {}, options) {
    const answer = await caller.send(name, privateFields.get(name).reduce(withMarker, input), options);
    answers.push({ who, name, headers: [...answer.headers], text: await textOf(answer.body) });
    return answer;
  }

  async function call(name, input, options) {
    const { status, body } = await send(name, input, options);
    if (status >= 400) throw new Error(`${name} was refused: ${JSON.stringify(body)}`);
    return body;
  }
  return { ...caller, send, call };
}
