import * as z from 'zod';

function fieldsIn(schema, path) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return options.filter(({ type }) => type !== 'null').flatMap((option) => fieldsIn(option, path));
  return [
    { ...schema, path, name: path.join('.') },
    ...(schema.items ? fieldsIn(schema.items, [...path, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => fieldsIn(field, [...path, name])),
  ];
}

/** The JSON Schema of each field of a route's input, however deep, with its path. A list stands for its first item. */
export const fieldsOf = (route) => fieldsIn(z.toJSONSchema(route.input, { io: 'input' }), []).slice(1);

export const valueAt = (input, path) => path.reduce((value, step) => value?.[step], input);

export function withValueAt(input, [step, ...rest], value) {
  if (step === undefined) return value;
  const copy = typeof step === 'number' ? [...(input ?? [])] : { ...input };
  copy[step] = withValueAt(copy[step], rest, value);
  return copy;
}
