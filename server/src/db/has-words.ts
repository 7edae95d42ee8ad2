import { sql, type Expression, type RawBuilder } from 'kysely';
import { PLAN_ANEW } from './statement';

/**
 * Whether the text holds every word that was typed, in any order, whatever their case and accents.
 * A long table needs a trigram index on `plain_text` of the very same expression.
 */
export function hasWords(text: Expression<unknown>, typed: string): RawBuilder<boolean> {
  const patterns = typed.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const holdsEach = patterns.map((pattern) => sql`plain_text(${text}) like plain_text(${pattern})`);
  return sql`(${sql.raw(PLAN_ANEW)} ${sql.join(holdsEach, sql` and `)})`;
}
