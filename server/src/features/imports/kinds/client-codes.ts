import type { Scope } from '../../../scope';
import { readCode } from '../cells/text';
import { cellFaults, Unreadable } from '../faults';
import type { Cell } from '../table/table';

interface ClientCodes {
  readNewOrKnown(cell: Cell): string;
  readKnown(cell: Cell): string;
  idOf(code: string): string;
}

const looksOf = (code: string): string => code.toUpperCase().replace(/^0+/, '');

export async function readClientCodes({ db }: Scope): Promise<ClientCodes> {
  const clients = await db.selectFrom('client').select(['id', 'code']).execute();
  const ids = new Map(clients.map(({ id, code }) => [code, id]));
  const byLooks = new Map(clients.map(({ code }) => [looksOf(code), code]));

  // Excel turns 0042 into 42, which must not become a second client.
  function readNewOrKnown(cell: Cell): string {
    const code = readCode(cell);
    const lookalike = !ids.has(code) && byLooks.get(looksOf(code));
    if (lookalike) throw new Unreadable(cellFaults.lookalikeClient(lookalike));
    return code;
  }

  function idOf(code: string): string {
    const id = ids.get(code);
    if (!id) throw new Unreadable(cellFaults.unknownClient);
    return id;
  }

  function readKnown(cell: Cell): string {
    const code = readNewOrKnown(cell);
    idOf(code);
    return code;
  }
  return { readNewOrKnown, readKnown, idOf };
}
