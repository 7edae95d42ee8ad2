import { sql, type Expression, type RawBuilder } from 'kysely';

/** A table of the products with this one's model and power, itself too: a new packaging brings a second GTIN. */
export const packagingsOf = (productId: string | Expression<string>): RawBuilder<unknown> => sql`(
  select alike.* from product named join product alike using (kind, model)
  where named.id = ${productId} and alike.dioptre is not distinct from named.dioptre
    and coalesce(alike.cylinder, 0) = coalesce(named.cylinder, 0)) packaging`;

export const anyPackagingOf = (productId: string): RawBuilder<string> =>
  sql`any(array(select id from ${packagingsOf(productId)}))`;
