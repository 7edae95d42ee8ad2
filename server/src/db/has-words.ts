import { sql, type Expression, type RawBuilder } from 'kysely';

const plain = (text: unknown): RawBuilder<string> =>
  sql`lower(regexp_replace(normalize(${text}::text, nfd), '[\u0300-\u036f]', '', 'g'))`;

/** Whether the text holds every word that was typed, in any order, whatever their case and accents. */
export const hasWords = (text: Expression<string>, typed: string): RawBuilder<boolean> =>
  sql`(select bool_and(strpos(${plain(text)}, word) > 0) from unnest(string_to_array(${plain(typed)}, ' ')) as word)`;
