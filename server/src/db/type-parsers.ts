import pg from 'pg';

// pg would turn a date into a local `Date`. Days and instants stay the strings that the API sends.
export const getTypeParser: typeof pg.types.getTypeParser = (type, format) => {
  if (type === pg.types.builtins.DATE) return String;
  if (type === pg.types.builtins.TIMESTAMPTZ) return (text: string) => new Date(text).toISOString();
  return pg.types.getTypeParser(type, format) as unknown;
};
