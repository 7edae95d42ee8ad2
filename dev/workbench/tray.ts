import { dayIn, describeProduct, isExpired, type Unit } from '@iol/domain';
import { selectUnits } from '../../server/src/ledger';
import type { Runtime } from '../../server/src/scope';
import { exampleGtin } from '../seed/records';
import { drawBarcode, drawLabel } from '../stand-ins/draw-label';
import type { TrayLabel } from './state';

const asDataUrl = (png: Buffer): string => `data:image/png;base64,${png.toString('base64')}`;

async function labelOf(
  title: string,
  unit: Unit | undefined,
  draw: (unit: Unit) => Promise<Buffer> = drawLabel,
): Promise<TrayLabel[]> {
  return unit ? [{ title, caption: describeProduct(unit.product), picture: asDataUrl(await draw(unit)) }] : [];
}

/** Boxes worth trying, picked from the client's stock as it is now. */
export async function trayOf(
  { database: { db } }: Runtime,
  client: { id: string; timeZone: string },
): Promise<TrayLabel[]> {
  const today = dayIn(new Date(), client.timeZone);
  const units = await selectUnits({ db, client }).orderBy('unit.id').execute();
  const surgeries = await db
    .selectFrom('surgery')
    .innerJoin('surgeryPatient', 'surgeryId', 'id')
    .select(['id', 'patientRef', 'startsAt'])
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .execute();

  const free = units.filter((unit) => unit.status === 'in_stock' && !unit.recalled && !isExpired(unit, today));
  const freeOf = (model: string, dioptre: string | null = null, cylinder: string | null = null): Unit | undefined =>
    free.find(({ product }) => product.model === model && product.dioptre === dioptre && product.cylinder === cylinder);
  const todays = surgeries.filter(({ startsAt }) => dayIn(startsAt, client.timeZone) === today);

  const labels = await Promise.all([
    ...todays.flatMap(({ id, patientRef }) =>
      units.filter(({ heldFor }) => heldFor === id).map((unit) => labelOf(`Lens for ${patientRef}`, unit)),
    ),
    labelOf('Right injector', freeOf('AuraJet C')),
    labelOf('Wrong injector', freeOf('Iris Inject')),
    labelOf('Wrong power', freeOf('Aura Mono', '12.50')),
    labelOf('Wrong cylinder', freeOf('Aura Tórica', '19.00', '3.00')),
    labelOf(
      'Expired',
      units.find((unit) => unit.status === 'in_stock' && isExpired(unit, today)),
    ),
    labelOf(
      'Recalled',
      units.find((unit) => unit.status === 'in_stock' && unit.recalled),
    ),
    labelOf(
      'Still in transit',
      units.find(({ status }) => status === 'in_transit'),
    ),
    labelOf(
      'Already implanted',
      units.find(({ status }) => status === 'implanted'),
    ),
    labelOf('Unknown product', freeOf('Aura Mono', '20.00'), (unit) =>
      drawLabel({ ...unit, gtin: exampleGtin(99_999) }),
    ),
    labelOf('1D code, no serial', freeOf('Aura Mono', '21.50'), ({ gtin }) => drawBarcode(`(01)${gtin}`)),
  ]);
  return labels.flat();
}
