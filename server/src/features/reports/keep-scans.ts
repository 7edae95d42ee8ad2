import { randomUUID } from 'node:crypto';
import { productKinds, type ProductKind, type ReportedLabel } from '@iol/domain';
import type { Given } from '../../http/handler';
import type { ClientScope } from '../../scope';

// PostgreSQL cannot store NUL, which a misread code may hold, so its printed symbol stands in.
export const storable = (code: string): string => code.replaceAll('\0', '␀');

/** The raw codes stay in the clinic. Their labels are kept apart, where recalls can find them. */
export async function keepScans(
  { db, client }: ClientScope,
  implantId: string,
  { lens, injector }: Given<'reportImplant'>,
  labels: Record<ProductKind, ReportedLabel[]>,
): Promise<void> {
  const ofImplant = { implantId, clientId: client.id };
  await db
    .insertInto('reportedScan')
    .values({ ...ofImplant, lensCode: storable(lens.code), injectorCode: injector && storable(injector.code) })
    .execute();

  const rows = productKinds.flatMap((scannedAs) => {
    const box = { ...ofImplant, scannedAs, boxId: randomUUID() };
    return labels[scannedAs].map((label, reading) => ({ ...box, ...label, reading }));
  });
  if (rows.length > 0) await db.insertInto('reportedLabel').values(rows).execute();
}
