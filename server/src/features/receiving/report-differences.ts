import {
  keyOfBox,
  nameBoxProduct,
  nameUnit,
  receivingDifferenceKinds,
  shippingWords,
  translations,
  type BoxIdentity,
  type Product,
  type ReceivingDifferenceKind,
} from '@iol/domain';
import { sql } from 'kysely';
import { mailSpecialist } from '../../jobs/notify';
import type { ClientScope } from '../../scope';

type Findings = Record<ReceivingDifferenceKind, (BoxIdentity & { qty?: number })[]>;
type Difference = BoxIdentity & { kind: ReceivingDifferenceKind; qty: number };

const headings = translations({
  es: (client: string, document: string) => `Diferencias al recibir el envío ${document} · ${client}`,
  pt: (client, document) => `Diferenças na receção do envio ${document} · ${client}`,
});

export const productOfDifference = sql<Product | null>`(
  select product_json(product) from product where product.gtin = receiving_difference.gtin)`;

function sumUp(findings: Findings): Difference[] {
  const differences = new Map<string, Difference>();
  for (const kind of receivingDifferenceKinds) {
    for (const { gtin, serial, lot, qty = 1 } of findings[kind]) {
      const key = `${kind} ${keyOfBox({ gtin, serial, lot })}`;
      differences.set(key, { kind, gtin, serial, lot, qty: qty + (differences.get(key)?.qty ?? 0) });
    }
  }
  return [...differences.values()];
}

export async function reportDifferences(
  scope: ClientScope,
  { shipmentId, document }: { shipmentId: string; document: string },
  findings: Findings,
): Promise<void> {
  const differences = sumUp(findings);
  if (differences.length === 0) return;

  const { rows } = await sql<Difference & { product: Product | null }>`
    insert into receiving_difference (kind, gtin, serial, lot, qty, client_id, shipment_id, reported_by_name, reported_at)
    select kind, gtin, serial, lot, qty, ${scope.client.id}, ${shipmentId}, ${scope.actor.name}, ${scope.now}
    from json_populate_recordset(null::receiving_difference, ${JSON.stringify(differences)})
    returning kind, gtin, serial, lot, qty, ${productOfDifference} as product`.execute(scope.db);

  await mailSpecialist(scope, scope.client.id, ({ language, clientName }) => {
    const subject = headings[language](clientName, document);
    const { outcome } = shippingWords[language];
    const list = rows.map(
      (row) => `${outcome[row.kind]}: ${row.qty} × ${nameBoxProduct(row)} · ${nameUnit(row, language)}`,
    );
    return {
      subject,
      text: [[subject, ...list].join('\n- '), `${scope.settings.PUBLIC_URL}/admin/shipments/differences`].join('\n\n'),
    };
  });
}
