import type { Product } from '@iol/domain';
import type { Db } from '../../server/src/db/database';
import { exampleGtin, insertProducts } from '../seed/records';

const powers = (from: number, to: number): string[] =>
  Array.from({ length: (to - from) * 2 + 1 }, (_, step) => (from + step / 2).toFixed(2));

export async function insertCatalogue(db: Db): Promise<Product[]> {
  const injectors = await insertProducts(
    db,
    ['AuraJet C', 'Iris Inject'].map((model, index) => ({ gtin: exampleGtin(900 + index), kind: 'injector', model })),
  );
  const [auraJet = [], irisInject = []] = injectors.map(({ id }) => [id]);

  const lenses = [
    ...powers(-5, 34).map((dioptre) => ({ model: 'Aura Mono', dioptre, injectorIds: auraJet })),
    ...powers(14, 26).flatMap((dioptre) =>
      ['1.50', '2.25', '3.00'].map((cylinder) => ({ model: 'Aura Tórica', dioptre, cylinder, injectorIds: auraJet })),
    ),
    ...powers(10, 30).map((dioptre) => ({ model: 'Iris Trifocal', dioptre, injectorIds: irisInject })),
    ...powers(6, 30).map((dioptre) => ({ model: 'Nova Ready', dioptre, preloaded: true })),
  ];
  const rows = lenses.map((lens, index) => ({ ...lens, kind: 'lens' as const, gtin: exampleGtin(1000 + index) }));
  return [...injectors, ...(await insertProducts(db, rows))];
}
