import type { Scope } from '../../../scope';
import { strings } from './strings';

const bare = (taxId: string): string =>
  taxId
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^(ES|PT)/, '');

/** The client with that code, or else the only one with that tax id. */
export async function findBuyer(
  { db, language }: Scope,
  code: string | undefined,
  taxId: string | undefined,
): Promise<{ id: string } | { message: string }> {
  const t = strings[language];
  const clients = await db.selectFrom('client').select(['id', 'code', 'taxId']).orderBy('code').execute();
  if (code) {
    return clients.find((each) => each.code.toUpperCase() === code.toUpperCase()) ?? { message: t.unknownCode(code) };
  }
  if (!taxId) return { message: t.noTaxId };

  const shown = taxId.slice(0, 30);
  const buyers = clients.filter((each) => bare(each.taxId) === bare(shown));
  if (buyers.length > 1) return { message: t.sharedTaxId(shown, buyers.map((each) => each.code).join(', ')) };
  return buyers[0] ?? { message: t.unknownTaxId(shown) };
}
