import type { ScanCheck } from '@iol/contract';
import type { Unit } from '@iol/domain';
import type { ClientScope } from '../../scope';

/** A lens with no serial cannot be told from its twins, so any of its lot counts. */
export async function findRecorded(
  scope: ClientScope,
  { id, serial, lot, product }: Unit,
  surgeryId: string,
): Promise<ScanCheck['recorded']> {
  const recorded = await scope.db
    .selectFrom('implant')
    .leftJoin('deliveryNote', 'deliveryNote.implantId', 'implant.id')
    .select(['deliveryNote.id as deliveryNoteId', 'implant.scannedByName', 'implant.implantedAt'])
    .where('implant.clientId', '=', scope.client.id)
    .where('implant.surgeryId', '=', surgeryId)
    .where((row) => row.and(serial === null ? { productId: product.id, lot } : { lensItemId: id }))
    .where('implant.status', '<>', 'void')
    .executeTakeFirst();
  return recorded ?? null;
}
