import { randomUUID } from 'node:crypto';
import { printedOn, productKinds, type ProductKind, type ReportedLabel, type Unit } from '@iol/domain';
import type { Given } from '../../http/handler';
import type { ClientScope } from '../../scope';

// PostgreSQL cannot store NUL, which a misread code may hold, so its printed symbol stands in.
export const storable = (code: string): string => code.replaceAll('\0', '␀');

interface Boxes {
  labels: Record<ProductKind, ReportedLabel[]>;
  /** The units that the implant has. */
  taken: Record<ProductKind, Unit | null>;
}

/** The raw codes stay in the clinic. Their labels are kept apart, where recalls can find them. */
export async function keepScans(
  { db, client, today }: ClientScope,
  implantId: string,
  scans: Given<'reportImplant'>,
  { labels, taken }: Boxes,
): Promise<void> {
  const { lens, injector } = scans;
  const ofImplant = { implantId, clientId: client.id };
  await db
    .insertInto('reportedScan')
    .values({ ...ofImplant, lensCode: storable(lens.code), injectorCode: injector && storable(injector.code) })
    .execute();

  const rows = productKinds.flatMap((scannedAs) => {
    const box = { ...ofImplant, scannedAs, boxId: randomUUID() };
    const [unit, scan] = [taken[scannedAs], scans[scannedAs]];
    // What a taken unit's record says is not copied, since it may yet be corrected.
    const readings = unit && scan ? [printedOn(unit, scan.code, today)] : labels[scannedAs];
    return readings.map((label, reading) => ({ ...box, ...label, reading }));
  });
  if (rows.length > 0) await db.insertInto('reportedLabel').values(rows).execute();
}
