import { issuedInvoiceShape } from '@iol/contract';
import { storeInvoices } from '../../server/src/features/invoices';
import { asSupplier } from '../../server/src/jobs/as-supplier';
import { registerImplant } from './register';

let counter = 1000;

export const lineOf = (fields = {}) => ({ description: 'Lente', qty: '1', unitPrice: '100', taxRate: '10', ...fields });

/** An invoice of today for 110 €. `notes` gives it a line for each of those delivery notes. */
export function invoiceOf(clinic, { notes, ...fields } = {}) {
  return issuedInvoiceShape.parse({
    clientId: clinic.id,
    number: `F-${++counter}`,
    type: 'invoice',
    issuedAt: clinic.today(),
    currency: 'EUR',
    total: '110.00',
    lines: notes?.map(({ number }) => lineOf({ deliveryNotes: [number] })) ?? [lineOf()],
    ...fields,
  });
}

export const tryToPublish = (server, invoices) => asSupplier(server.runtime, (scope) => storeInvoices(scope, invoices));

/** The invoices, each with its id and its change. A refusal fails the test. */
export async function publish(server, invoices) {
  const result = await tryToPublish(server, invoices);
  if (!result.ok) throw new Error(`Invoices were refused: ${JSON.stringify(result.refusals)}`);
  return result.invoices.map((stored, index) => ({ ...invoices[index], ...stored }));
}

/** The delivery note of a new implant, with its lens and injector. */
export const implantedNote = async (clinic) => (await registerImplant(clinic)).note;
