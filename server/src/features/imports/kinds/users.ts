import { membershipRow, type MembershipRow } from '@iol/contract';
import type { Scope } from '../../../scope';
import { storeMemberships } from '../../users';
import { choiceOf } from '../cells/choices';
import { readCode, readText } from '../cells/text';
import { readClientCodes } from './client-codes';
import type { Importer } from './importer';

const role = choiceOf('role');

export async function userImporter(scope: Scope): Promise<Importer<MembershipRow>> {
  const { readKnown } = await readClientCodes(scope);
  return {
    kind: 'users',
    readers: { email: readText, fullName: readText, client: readKnown, role, licenceNo: readCode, specialty: readText },
    shape: membershipRow,
    store: (rows) => storeMemberships(scope, rows),
  };
}
