import { modules, writeElementString } from '@iol/domain';

const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const tokens = { userId: id(1), accessToken: 'access', expiresIn: 600 };

export const profile = (membership = {}) => ({
  id: tokens.userId,
  email: 'ana@clinica.example',
  fullName: 'Ana Ejemplo',
  licenceNo: '',
  specialty: '',
  locale: null,
  isAdministrator: false,
  sessionEndsAt: '2199-01-01T00:00:00Z',
  memberships: [
    {
      clientId: id(2),
      clientName: 'Clínica del Ejemplo',
      role: 'nurse',
      modules,
      country: 'ES',
      timeZone: 'Europe/Madrid',
      autoRestock: false,
      specialistPhone: '+34 910 000 000',
      specialistEmail: 'especialista@proveedor.example',
      ...membership,
    },
  ],
});

const injectorProduct = {
  id: id(3),
  gtin: '09506000134376',
  kind: 'injector',
  model: 'Inyector Uno',
  dioptre: null,
  cylinder: null,
  preloaded: false,
  injectorIds: [],
};
const lensProduct = {
  ...injectorProduct,
  id: id(4),
  gtin: '09506000134352',
  kind: 'lens',
  model: 'Clara',
  dioptre: '21.00',
  injectorIds: [injectorProduct.id],
};
const weakerProduct = { ...lensProduct, id: id(5), gtin: '09506000134369', dioptre: '12.00' };

export const catalogue = { items: [injectorProduct, lensProduct, weakerProduct] };

function unit(number, product) {
  const label = { gtin: product.gtin, serial: `SN${number}`, lot: null, expiry: '2030-05-31' };
  return { ...label, id: id(number), product, status: 'in_stock', code: writeElementString(label) };
}

export const lens = unit(11, lensProduct);
export const weakerLens = unit(12, weakerProduct);
export const injector = unit(13, injectorProduct);

/** The screen tests stop the clock here. */
export const now = '2027-03-10T09:30:00.000Z';

export const surgery = {
  id: id(20),
  startsAt: now,
  room: 'Quirófano 1',
  patientRef: 'P-2041',
  eye: 'OD',
  notes: '',
  status: 'scheduled',
  version: 1,
  plan: [{ id: id(21), role: 'primary', product: lensProduct, heldUnit: null, onOrder: true }],
  planConfirmed: true,
  readiness: 'no_lens',
};

export const verdict = (item, fields = {}) => ({
  ok: !fields.reason,
  reason: null,
  warnings: [],
  overridable: [],
  item,
  candidates: [],
  surgery,
  planned: lensProduct,
  plannedForOtherEye: null,
  plannedUnit: null,
  heldFor: null,
  recorded: null,
  checkedAt: now,
  ...fields,
});

export const differs = { reason: 'lens_differs', overridable: ['lens_differs'] };
export const confirmed = { ok: true, reason: null, deliveryNoteId: id(30) };
