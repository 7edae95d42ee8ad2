import type { Records } from './find-records';

/** The name of something to tap, in Spanish and Portuguese, or a label to scan. */
type Step = RegExp | { scan: string };

/** A screen's path, and the steps from there to a sheet or a state. */
export type Place = [path: string, ...steps: Step[]];
type Places = Record<string, Place>;

function inTheatre({ surgery, unplanned, operated, implant, note, ...labels }: Records): Places {
  const scanning = `implants?surgeryId=${surgery}`;
  return {
    home: [''],
    calendar: ['surgeries'],
    orders: ['surgeries?tab=orders'],
    'order-for-shelf': ['orders/new'],
    'new-surgery': ['surgeries/new'],
    'form-errors': ['surgeries/new', /^Guardar$/],
    'day-picker': ['surgeries/new', /^(Fecha|Data):/],
    'time-picker': ['surgeries/new', /^Hora:/],
    surgery: [`surgeries/${surgery}`],
    'lens-options': [`surgeries/${surgery}`, /^(Opciones|Opções)/],
    'cancel-surgery': [`surgeries/${surgery}`, /^Cancelar cir/],
    'edit-surgery': [`surgeries/${surgery}/edit`],
    'unplanned-surgery': [`surgeries/${unplanned}`],
    'request-lens': [`surgeries/${surgery}/lens`],
    'power-picker': [`surgeries/${unplanned}/lens`, /^Modelo:/, /^Aura Mono/, /^Dioptr.a:/],
    'done-surgery': [`surgeries/${operated}`],
    corrections: [`surgeries/${operated}`, /^Corr[ei]gir/],
    'void-implant': [`surgeries/${operated}`, /^Corr[ei]gir/, /^Anular (el|o) implante/],
    explant: [`surgeries/${operated}`, /^Corr[ei]gir/, /^Registr?ar explante/],
    'move-implant': [`surgeries/${operated}/implants/${implant}/move`],
    waste: [`surgeries/${surgery}/waste`],
    'waste-reason': [`surgeries/${surgery}/waste`, { scan: labels.wrongLens }],
    'choose-surgery': ['implants'],
    scan: [scanning],
    'typed-serial': [scanning, /^(Escribir|Escrever) s/],
    'red-verdict': [scanning, { scan: labels.wrongLens }],
    override: [scanning, { scan: labels.wrongLens }, /^Usar esta lente/],
    'report-implant': [scanning, { scan: labels.wrongLens }, /está implantada/],
    'amber-verdict': [`implants?surgeryId=${unplanned}`, { scan: labels.wrongLens }],
    'green-verdict': [scanning, { scan: labels.plannedLens }],
    'ready-to-confirm': [scanning, { scan: labels.plannedLens }, { scan: labels.injector }],
    'delivery-notes': ['delivery-notes'],
    'delivery-note': [`delivery-notes/${note}`],
    register: ['register'],
    'export-register': ['register', /^Exportar/],
    'register-entry': [`register/${implant}`],
    outbox: ['outbox'],
  };
}

function inStockroom({ unit, shipment, recall, pendingReturn, closedCount, ...labels }: Records): Places {
  return {
    inventory: ['inventory'],
    powers: ['inventory?view=powers'],
    expiry: ['inventory?view=expiry'],
    'missing-or-damaged': ['inventory?view=missingOrDamaged'],
    unit: [`inventory/units/${unit}`],
    'set-targets': ['inventory/targets'],
    'order-missing': ['inventory/order'],
    counts: ['inventory/counts'],
    'count-report': [`inventory/counts/${closedCount}`],
    shipments: ['shipments'],
    shipment: [`shipments/${shipment}`],
    'scan-shipment': [`shipments/${shipment}/scan`, { scan: labels.shippedLens }],
    'finish-receiving': [`shipments/${shipment}/scan`, { scan: labels.shippedLens }, /^Terminar/],
    returns: ['returns'],
    'new-return': [`returns/new?unitId=${unit}`],
    return: [`returns/${pendingReturn}`],
    recalls: ['recalls'],
    recall: [`recalls/${recall}`],
  };
}

function atDesk({ invoice, address }: Records): Places {
  return {
    invoices: ['invoices'],
    'invoice-filters': ['invoices', /Filtros/],
    invoice: [`invoices/${invoice}`],
    profile: ['profile'],
    'edit-profile': ['profile/edit'],
    'new-address': ['profile/addresses/new'],
    'edit-address': [`profile/addresses/${address}`],
    settings: ['settings'],
    'sign-out': ['settings', /^(Cerrar sesión|Terminar sessão)/],
    passkeys: ['settings/passkeys'],
    'add-passkey': ['settings/passkeys', /^(Añadir llave|Adicionar chave)/],
  };
}

function onVisit({ client, unit, openCount, wrongLens }: Records): Places {
  const stock = `rep-stock/${client}`;
  return {
    'rep-home': [''],
    'rep-clients': ['rep-stock'],
    'rep-stock': [stock],
    'rep-unit': [`${stock}/units/${unit}`],
    adjust: [`${stock}/units/${unit}/adjust`],
    transfer: [`${stock}/units/${unit}/transfer`],
    'rep-return': [`${stock}/units/${unit}/return`],
    'scan-transfer': [`${stock}/transfer`, { scan: wrongLens }],
    'rep-counts': [`${stock}/counts`],
    'new-count': [`${stock}/counts/new`],
    count: [`${stock}/counts/${openCount}`, { scan: wrongLens }],
    'review-count': [`${stock}/counts/${openCount}/review`],
  };
}

/** Every screen and main sheet of the app, under the demo account that reaches it. */
export const placesOf = (records: Records): Record<'surgeon' | 'rep', Places> => ({
  surgeon: { ...inTheatre(records), ...inStockroom(records), ...atDesk(records) },
  rep: onVisit(records),
});
