import { modules, type Language, type Role } from '@iol/domain';
import type { NewClient } from '../seed/records';

const specialist = { specialistPhone: '+34 910 000 123', specialistEmail: 'rep@demo.example' };

export const demoClients = {
  NORTE: {
    ...specialist,
    code: 'NORTE',
    name: 'Clínica Demo Norte',
    taxId: 'B00000000',
    sector: 'private',
    country: 'ES',
    timeZone: 'Europe/Madrid',
    modules: [...modules],
    autoRestock: true,
    address: { line1: 'Paseo de la Ría 14', city: 'Bilbao', postalCode: '48009' },
    warehouses: ['Almacén de quirófano', 'Almacén central'],
  },
  TEJO: {
    ...specialist,
    code: 'TEJO',
    name: 'Hospital Demo do Tejo',
    taxId: '500000000',
    sector: 'public',
    country: 'PT',
    timeZone: 'Europe/Lisbon',
    modules: [...modules],
    address: { line1: 'Avenida do Estuário 220', city: 'Lisboa', postalCode: '1990-096' },
    warehouses: ['Armazém do bloco'],
  },
  SUR: {
    ...specialist,
    code: 'SUR',
    name: 'Consulta Demo Sur',
    taxId: 'B00000018',
    sector: 'private',
    country: 'ES',
    timeZone: 'Atlantic/Canary',
    modules: ['surgeries', 'profile'],
    address: { line1: 'Calle del Drago 7', city: 'Santa Cruz de Tenerife', postalCode: '38003' },
    warehouses: ['Almacén'],
  },
} satisfies Record<string, NewClient>;

export type DemoClient = keyof typeof demoClients;

interface DemoAccount {
  fullName: string;
  /** For the workbench. */
  description: string;
  role: Role | null;
  clients: DemoClient[];
  locale: Language;
  licenceNo?: string;
  specialty?: string;
}

export const demoAccounts = {
  nurse: {
    fullName: 'Lucía Arrieta',
    description: 'Nurse in Spain. Start here',
    role: 'nurse',
    clients: ['NORTE'],
    locale: 'es',
  },
  surgeon: {
    fullName: 'Dra. Elena Robledo',
    description: 'Surgeon at two clinics',
    role: 'surgeon',
    clients: ['NORTE', 'SUR'],
    locale: 'es',
    licenceNo: '484800123',
    specialty: 'Oftalmología',
  },
  manager: {
    fullName: 'Íñigo Salcedo',
    description: 'Clinic manager',
    role: 'manager',
    clients: ['NORTE'],
    locale: 'es',
  },
  cirurgiao: {
    fullName: 'Dr. João Sequeira',
    description: 'Surgeon in Portugal',
    role: 'surgeon',
    clients: ['TEJO'],
    locale: 'pt',
    licenceNo: '41230',
    specialty: 'Oftalmologia',
  },
  rep: {
    fullName: 'Marta Quiroga',
    description: 'Sales representative',
    role: 'rep',
    clients: ['NORTE', 'TEJO'],
    locale: 'es',
  },
  admin: {
    fullName: 'Óscar Valcárcel',
    description: "The supplier's administrator",
    role: null,
    clients: [],
    locale: 'es',
  },
} satisfies Record<string, DemoAccount>;

export type DemoUser = keyof typeof demoAccounts;

export const emailOf = (user: string): string => `${user}@demo.example`;
