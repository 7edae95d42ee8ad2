import { sql } from 'kysely';
import type { Scope } from '../../scope';

/** The closing mark tells a whole file from one that was cut short. */
export const isPdf = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 5) === '%PDF-' && bytes.includes('%%EOF');

/** Makes each PDF the original of the invoice with that id. */
export async function savePdfs({ db, ports }: Scope, pdfs: Map<string, Buffer>): Promise<void> {
  const keys: string[] = [];
  for (const bytes of pdfs.values()) keys.push(await ports.files.save(bytes));
  await sql`
    update invoice set pdf_key = given.key
    from unnest(${[...pdfs.keys()]}::uuid[], ${keys}::text[]) as given (id, key) where invoice.id = given.id
  `.execute(db);
}
