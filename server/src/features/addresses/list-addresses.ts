import type { Answer } from '../../http/handler';
import { accept } from '../../scope';
import { readAddresses, type AddressScope } from './address-book';

export async function listAddresses(scope: AddressScope): Answer<'listAddresses'> {
  return accept({ items: await readAddresses(scope) });
}
