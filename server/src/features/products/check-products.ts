import { opticalDifferences, translations, type Product } from '@iol/domain';
import { sql } from 'kysely';
import type { Revision, RowFault } from '../../db/batch';
import type { Db } from '../../db/database';
import type { Scope } from '../../scope';

const strings = translations({
  es: {
    needsDioptre: 'Una lente necesita su dioptría',
    needsInjector: 'Una lente que no es precargada necesita al menos un inyector',
    lensOnly: 'Un inyector no lleva este dato',
    strangers: (gtins: string) => `No es un inyector del catálogo: ${gtins}`,
    inUse: 'No se puede cambiar: el producto ya tiene unidades, cirugías o pedidos',
    fitsLenses: 'No se puede cambiar: hay lentes que usan este inyector',
  },
  pt: {
    needsDioptre: 'Uma lente precisa da sua dioptria',
    needsInjector: 'Uma lente que não é pré-carregada precisa de pelo menos um injetor',
    lensOnly: 'Um injetor não tem este dado',
    strangers: (gtins) => `Não é um injetor do catálogo: ${gtins}`,
    inUse: 'Não é possível alterar: o produto já tem unidades, cirurgias ou encomendas',
    fitsLenses: 'Não é possível alterar: há lentes que usam este injetor',
  },
});

interface ProductRevision extends Revision<Product> {
  /** GTINs that the row lists as injectors, and that are none. */
  strangers: string[];
}

function changedIdentity({ before, after }: ProductRevision): string[] {
  if (!before) return [];
  return before.kind === after.kind ? opticalDifferences(before, after) : ['kind'];
}

/** The lock waits for any transaction that is giving these products their first unit, plan or order. */
async function lockAndFindUsed(db: Db, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  await sql`select from product where id = any(${ids}) order by id for update`.execute(db);
  const { rows } = await sql<{ id: string }>`
    select product_id as id from stock_item where product_id = any(${ids})
    union select product_id from implant where product_id = any(${ids}) and report_status is not null
    union select product_id from plan_line where product_id = any(${ids})
    union select product_id from lens_order where product_id = any(${ids})
    union select injector_product_id from lens_order where injector_product_id = any(${ids})`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

/** The injectors that some lens names once the batch is stored. */
async function findFittedInjectors(db: Db, batch: Product[]): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select distinct unnest(injector_ids) as id from product
    where not exists (select from unnest(${batch.map(({ id }) => id)}::uuid[]) as revised where revised = product.id)
  `.execute(db);
  return new Set([...rows.map(({ id }) => id), ...batch.flatMap(({ injectorIds }) => injectorIds)]);
}

export async function checkProducts({ db, language }: Scope, revisions: ProductRevision[]): Promise<RowFault[]> {
  const t = strings[language];
  const redefinedIds = revisions
    .filter((revision) => changedIdentity(revision).length > 0)
    .map(({ after }) => after.id);
  const batch = revisions.map(({ after }) => after);
  const used = await lockAndFindUsed(db, redefinedIds);
  const fitted = redefinedIds.length > 0 ? await findFittedInjectors(db, batch) : new Set();

  return revisions.flatMap((revision) => {
    const { index, strangers } = revision;
    const { id, kind, dioptre, cylinder, preloaded, injectorIds } = revision.after;
    const faults: RowFault[] = [];
    const fault = (field: string, message: string): number => faults.push({ index, field, message });

    if (used.has(id)) for (const field of changedIdentity(revision)) fault(field, t.inUse);
    if (kind === 'injector') {
      const lensFields = Object.entries({ dioptre, cylinder, preloaded, injectors: injectorIds.length });
      for (const [field, value] of lensFields) if (value) fault(field, t.lensOnly);
      return faults;
    }
    if (fitted.has(id) && !used.has(id)) fault('kind', t.fitsLenses);
    if (dioptre === null) fault('dioptre', t.needsDioptre);
    if (!preloaded && injectorIds.length === 0) fault('injectors', t.needsInjector);
    if (strangers.length > 0) fault('injectors', t.strangers(strangers.join(', ')));
    return faults;
  });
}
