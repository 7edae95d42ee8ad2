import { dayIn, instantAt, modules, plusDays, roles } from '@iol/domain';
import { accessTokenOf } from '../../dev/seed/act-as';
import { exampleGtin, insertClient, insertProducts, insertUser } from '../../dev/seed/records';
import { asSupplier } from '../../server/src/jobs/as-supplier';
import { createUnits } from '../../server/src/ledger';
import { callerWith } from './caller';

let counter = 100;

export async function buildProduct(server, fields = {}) {
  const lens = fields.kind === 'injector' ? {} : { kind: 'lens', dioptre: '21.00' };
  const [product] = await insertProducts(server.db, [
    { gtin: exampleGtin(++counter), model: `Modelo ${counter}`, ...lens, ...fields },
  ]);
  return product;
}

/** A signed-in user, who acts for the first of their clients. */
export async function buildUser(server, memberships, fields = {}) {
  const user = { email: `persona${++counter}@clinica.example`, fullName: `Persona ${counter}`, ...fields };
  const id = await insertUser(server.db, user, memberships);
  return { id, ...user, ...callerWith(server, await accessTokenOf(server.runtime, id), memberships[0]?.clientId) };
}

export const buildAdministrator = (server) => buildUser(server, [], { isAdministrator: true });

/** A client with a user in each role, and a lens and its injector in the catalogue. The shelf starts empty. */
export async function buildClinic(server, fields = {}) {
  const client = {
    code: `C${++counter}`,
    name: `Clínica ${counter}`,
    taxId: 'B00000000',
    sector: 'private',
    country: 'ES',
    timeZone: 'Europe/Madrid',
    modules: [...modules],
    specialistPhone: '+34 910 000 000',
    specialistEmail: `especialista${counter}@proveedor.example`,
    address: { line1: 'Calle del Ejemplo 1', city: 'Madrid', postalCode: '28001' },
    warehouses: ['Almacén de quirófano'],
    ...fields,
  };
  const { id, warehouseIds } = await insertClient(server.db, client);
  const injectorProduct = await buildProduct(server, { kind: 'injector' });
  const lensProduct = await buildProduct(server, { injectorIds: [injectorProduct.id] });

  const clinic = {
    ...client,
    id,
    warehouseIds,
    lensProduct,
    injectorProduct,
    today: () => dayIn(server.clock.now(), client.timeZone),

    async stock(product = lensProduct, { status = 'in_stock', ...label } = {}) {
      const place = { clientId: id, warehouseId: warehouseIds[0], productId: product.id };
      const unit = { ...place, serial: `SN${++counter}`, lot: null, expiry: plusDays(clinic.today(), 700), ...label };
      const [unitId] = await asSupplier(server.runtime, (scope) => createUnits(scope, [unit], status));
      return { ...unit, id: unitId, gtin: product.gtin, product };
    },

    /** Today at 09:00 unless told otherwise. `plan` is a product, ordered as the primary lens. */
    async schedule({ plan, ...details } = {}) {
      const startsAt = instantAt(clinic.today(), '09:00', client.timeZone).toISOString();
      const surgery = { startsAt, room: 'Quirófano 1', patientRef: `P-${++counter}`, eye: 'OD', ...details };
      const created = await clinic.surgeon.call('createSurgery', surgery);
      if (plan) await clinic.surgeon.call('requestLens', { surgeryId: created.id, productId: plan.id });
      return { ...surgery, ...created };
    },

    /** A planned surgery with its lens and injector, labelled as told, on the shelf, and the input that confirms it. */
    async prepareImplant({ lens: lensLabel, injector: injectorLabel, ...details } = {}) {
      const lens = await clinic.stock(lensProduct, lensLabel);
      const injector = await clinic.stock(injectorProduct, injectorLabel);
      const surgery = await clinic.schedule({ plan: lensProduct, ...details });
      const confirmation = { surgeryId: surgery.id, lensItemId: lens.id, injectorItemId: injector.id, restock: false };
      return { surgery, lens, injector, confirmation };
    },

    async statusOf(unit) {
      const row = await server.db.selectFrom('stockItem').select('status').where('id', '=', unit.id).executeTakeFirst();
      return row.status;
    },

    async orders() {
      const range = { from: plusDays(clinic.today(), -30), to: plusDays(clinic.today(), 60) };
      return (await clinic.surgeon.call('listOrders', range)).items;
    },
  };
  for (const role of roles) clinic[role] = await buildUser(server, [{ clientId: id, role }]);
  return clinic;
}
