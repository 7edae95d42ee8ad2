import { refuse, type Outcome, type Scope } from '../../scope';
import { addressHandlers } from '../addresses';
import { findClient } from './list-clients';

/** Lets the supplier run a member's command for the client that the input names. */
function onBehalf<Input, Value>(handle: (scope: Required<Scope>, input: Input) => Promise<Outcome<Value>>) {
  return async (scope: Scope, { clientId, ...input }: Input & { clientId: string }): Promise<Outcome<Value>> => {
    const client = await findClient(scope, { id: clientId });
    return client ? handle({ ...scope, client }, input as Input) : refuse('not_found');
  };
}

export const addClientAddress = onBehalf(addressHandlers.addAddress);
export const editClientAddress = onBehalf(addressHandlers.editAddress);
export const deleteClientAddress = onBehalf(addressHandlers.deleteAddress);
