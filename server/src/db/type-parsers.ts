import pg from 'pg';
import { camelCase } from './letter-case';

const { builtins } = pg.types;

// A quote inside a string has a backslash before it, so users' text cannot match.
const SNAKE_CASE_KEY = /[{,] ?"[a-zA-Z\d]+_\w+" ?:/g;

const parseJson = (text: string): unknown =>
  JSON.parse(text.replace(SNAKE_CASE_KEY, (key) => key.replace(/\w+/, camelCase)));

// pg would turn a date into a local `Date`. Days and instants stay the strings that the API sends.
const parsers: Record<number, (text: string) => unknown> = {
  [builtins.DATE]: String,
  [builtins.TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
  [builtins.JSON]: parseJson,
  [builtins.JSONB]: parseJson,
};

export const getTypeParser: typeof pg.types.getTypeParser = (type, format) =>
  parsers[type] ?? (pg.types.getTypeParser(type, format) as unknown);
