import type { SurgeryHeading } from '@iol/contract';
import { opticalDifferences, type Product } from '@iol/domain';
import { productOf } from '../../db/fragments';
import type { ClientScope } from '../../scope';

/** The surgery on this patient's other eye whose plan has such a lens. */
export async function findOtherEyeWith(
  { db, client }: ClientScope,
  lens: Product,
  { patientRef, eye }: SurgeryHeading,
): Promise<SurgeryHeading | undefined> {
  const planned = await db
    .selectFrom('surgeryPatient')
    .innerJoin('surgery', 'surgery.id', 'surgeryPatient.surgeryId')
    .innerJoin('planLine', 'planLine.surgeryId', 'surgery.id')
    .select(['surgery.id', 'startsAt', 'room', 'patientRef', 'eye', productOf('planLine.productId').as('product')])
    .where('surgeryPatient.clientId', '=', client.id)
    .where('patientKey', '=', (eb) => eb.fn('upper', [eb.val(patientRef)]))
    .where('eye', '<>', eye)
    .where('status', '<>', 'cancelled')
    .orderBy('startsAt', 'desc')
    .execute();
  return planned.find(({ product }) => opticalDifferences(product, lens).length === 0);
}
