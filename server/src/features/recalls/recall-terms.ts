import { isDeepStrictEqual } from 'node:util';
import type { RecallInput } from '@iol/contract';
import type { Selectable } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { DB } from '../../db/schema.generated';
import { takeTurn } from '../../db/take-turn';
import { accept, refuse, type Outcome, type Scope } from '../../scope';

export type StoredRecall = Selectable<DB['recall']>;

export type RecallTerms = Pick<
  StoredRecall,
  'reference' | 'instruction' | 'productIds' | 'ofAnyProduct' | 'lots' | 'serials' | 'expiryFrom' | 'expiryTo'
>;

const listOrAny = (codes: RecallInput['lots']): string[] | null => (codes?.length ? [...new Set(codes)] : null);

/** What the supplier asks for, as it is stored. */
export async function readTerms({ db }: Scope, input: RecallInput): Promise<Outcome<RecallTerms>> {
  const ofAnyProduct = input.gtins.length === 0;
  if (ofAnyProduct) await takeTurn(db, 'product');
  const catalogue = db.selectFrom('product').select(['id', 'gtin']);
  const products = await (ofAnyProduct ? catalogue : catalogue.where('gtin', '=', anyOf(input.gtins))).execute();
  const known = new Set(products.map(({ gtin }) => gtin));
  const unknown = input.gtins.flatMap((gtin, index) =>
    known.has(gtin) ? [] : { field: `gtins.${index}`, message: gtin },
  );
  if (unknown.length > 0) return refuse('recall_gtin_unknown', unknown);

  return accept({
    reference: input.reference,
    instruction: input.instruction || null,
    productIds: products.map(({ id }) => id),
    ofAnyProduct,
    lots: listOrAny(input.lots),
    serials: listOrAny(input.serials),
    expiryFrom: input.expiryFrom ?? null,
    expiryTo: input.expiryTo ?? null,
  });
}

const meaningOf = ({
  instruction,
  expiryFrom,
  expiryTo,
  ofAnyProduct,
  productIds,
  lots,
  serials,
}: RecallTerms): unknown[] => [
  instruction,
  expiryFrom,
  expiryTo,
  ofAnyProduct,
  ...[productIds, lots, serials].map((list) => new Set(list?.map((code) => code.toUpperCase()))),
];

/** Whether both cover the same units with the same instruction, whatever their references. */
export const saysTheSame = (one: RecallTerms, other: RecallTerms): boolean =>
  isDeepStrictEqual(meaningOf(one), meaningOf(other));
