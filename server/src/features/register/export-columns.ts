import type { RegisteredDevice, RegisterEntry } from '@iol/contract';
import { importHeadings, registerWords, words, writeUdi, type Language } from '@iol/domain';
import type { Column, Value } from '../../spreadsheets';
import { strings } from './strings';

export interface EntryColumn extends Column {
  read(entry: RegisterEntry): Value | undefined;
}

const udiOf = (device: RegisteredDevice | null): Value =>
  device?.gtin ? writeUdi({ ...device, gtin: device.gtin }) : null;

function deviceColumns(kind: 'lens' | 'injector', language: Language): EntryColumn[] {
  const of = (field: keyof typeof importHeadings): string => importHeadings[field][language];
  const optics: EntryColumn[] = [
    { name: 'Dioptre', heading: of('dioptre'), type: 'power', read: ({ lens }) => lens.product?.dioptre },
    { name: 'Cylinder', heading: of('cylinder'), type: 'power', read: ({ lens }) => lens.product?.cylinder },
  ];
  const columns: EntryColumn[] = [
    { name: 'Model', heading: of('model'), read: (entry) => entry[kind]?.product?.model },
    ...(kind === 'lens' ? optics : []),
    { name: 'Udi', heading: 'UDI', read: (entry) => udiOf(entry[kind]) },
    { name: 'Gtin', heading: of('gtin'), read: (entry) => entry[kind]?.gtin },
    { name: 'Serial', heading: of('serial'), read: (entry) => entry[kind]?.serial },
    { name: 'Lot', heading: of('lot'), read: (entry) => entry[kind]?.lot },
    { name: 'Expiry', heading: of('expiry'), type: 'day', read: (entry) => entry[kind]?.expiry },
  ];
  const device = words[language].productKind[kind];
  return columns.map((column) => ({ ...column, name: kind + column.name, heading: `${device}: ${column.heading}` }));
}

export function entryColumns(language: Language): EntryColumn[] {
  const t = { ...registerWords[language], ...strings[language] };
  const { eye, role, reason } = words[language];
  return [
    { name: 'implantedAt', heading: t.implantedAt, type: 'instant', read: (entry) => entry.implantedAt },
    { name: 'state', heading: t.status, words: t.state, read: (entry) => entry.state },
    { name: 'patientRef', heading: t.patient, read: ({ surgery }) => surgery.patientRef },
    { name: 'eye', heading: t.eye, words: eye, read: ({ surgery }) => surgery.eye },
    { name: 'surgeon', heading: role.surgeon, read: (entry) => entry.surgeonName },
    { name: 'scannedBy', heading: t.scannedBy, read: (entry) => entry.scannedByName },
    ...deviceColumns('lens', language),
    ...deviceColumns('injector', language),
    { name: 'deliveryNote', heading: t.deliveryNote, read: (entry) => entry.deliveryNote?.number },
    { name: 'endedAt', heading: t.endedAt, type: 'instant', read: (entry) => entry.endedAt },
    { name: 'endedBy', heading: t.endedBy, read: (entry) => entry.endedByName },
    { name: 'reportReason', heading: t.reportReason, words: reason, read: (entry) => entry.reportReason },
    { name: 'lensCode', heading: t.lensCode, read: (entry) => entry.lensCode },
    { name: 'injectorCode', heading: t.injectorCode, read: (entry) => entry.injectorCode },
  ];
}
