import { clientRow, type ClientRow } from '@iol/contract';
import type { Scope } from '../../../scope';
import { storeClients } from '../../clients';
import { choiceOf, readYesNo } from '../cells/choices';
import { listOf, readCode, readPostalCode, readText } from '../cells/text';
import { readClientCodes } from './client-codes';
import type { Importer } from './importer';

const readers = {
  name: readText,
  taxId: readCode,
  sector: choiceOf('sector'),
  country: choiceOf('country'),
  timeZone: readText,
  modules: listOf(choiceOf('modules')),
  specialistPhone: readCode,
  specialistEmail: readText,
  autoRestock: readYesNo,
  line1: readText,
  city: readText,
  postalCode: readPostalCode,
};

export async function clientImporter(scope: Scope): Promise<Importer<ClientRow>> {
  const { readNewOrKnown } = await readClientCodes(scope);
  return {
    kind: 'clients',
    readers: { ...readers, code: readNewOrKnown },
    shape: clientRow,
    store: (rows) => storeClients(scope, rows),
  };
}
