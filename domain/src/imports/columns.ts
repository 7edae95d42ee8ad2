export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_ERRORS = 100;

export const importKinds = ['clients', 'users', 'products', 'stock', 'shipments', 'invoices'] as const;
export type ImportKind = (typeof importKinds)[number];

type Need = 'required' | 'optional';

const stock = {
  client: 'required',
  warehouse: 'required',
  gtin: 'required',
  serial: 'optional',
  lot: 'optional',
  expiry: 'required',
  qty: 'optional',
  document: 'optional',
} as const;

const columns = {
  clients: {
    code: 'required',
    name: 'required',
    taxId: 'required',
    sector: 'required',
    country: 'required',
    timeZone: 'optional',
    modules: 'required',
    specialistPhone: 'required',
    specialistEmail: 'required',
    autoRestock: 'optional',
    line1: 'required',
    city: 'required',
    postalCode: 'required',
  },
  users: {
    email: 'required',
    fullName: 'required',
    client: 'required',
    role: 'required',
    licenceNo: 'optional',
    specialty: 'optional',
  },
  products: {
    gtin: 'required',
    kind: 'required',
    model: 'required',
    dioptre: 'optional',
    cylinder: 'optional',
    preloaded: 'optional',
    injectors: 'optional',
  },
  stock,
  shipments: { ...stock, document: 'required', order: 'optional' },
  invoices: {
    client: 'required',
    number: 'required',
    type: 'required',
    issuedAt: 'required',
    dueAt: 'optional',
    currency: 'required',
    status: 'required',
    total: 'required',
    description: 'required',
    qty: 'required',
    unitPrice: 'required',
    taxRate: 'required',
    deliveryNote: 'optional',
  },
} as const satisfies Record<ImportKind, Record<string, Need>>;

export type ImportColumn<Kind extends ImportKind = ImportKind> = { [Each in Kind]: keyof (typeof columns)[Each] }[Kind];

/** In the template's order. */
export const importColumnsOf = (kind: ImportKind): { column: ImportColumn; isRequired: boolean }[] =>
  Object.entries(columns[kind]).map(([column, need]) => ({
    column: column as ImportColumn,
    isRequired: need === 'required',
  }));
