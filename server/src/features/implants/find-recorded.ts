import type { ScanCheck } from '@iol/contract';
import type { ClientScope } from '../../scope';

export async function findRecorded(
  scope: ClientScope,
  lensItemId: string,
  surgeryId: string,
): Promise<ScanCheck['recorded']> {
  const recorded = await scope.db
    .selectFrom('implant')
    .leftJoin('deliveryNote', 'deliveryNote.implantId', 'implant.id')
    .select(['deliveryNote.id as deliveryNoteId', 'implant.scannedByName', 'implant.implantedAt'])
    .where('implant.clientId', '=', scope.client.id)
    .where('implant.surgeryId', '=', surgeryId)
    .where('implant.lensItemId', '=', lensItemId)
    .where('implant.status', '<>', 'void')
    .executeTakeFirst();
  return recorded ?? null;
}
