import type { InvoiceStatus } from '@iol/domain';
import type { Handlers } from '../../http/handler';
import { found } from '../../scope';

const marking =
  (status: InvoiceStatus): Handlers['markInvoicePaid'] =>
  async ({ db }, { id }) => {
    const invoice = await db
      .updateTable('invoice')
      .set({ status })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    return found(invoice && {});
  };

export const markInvoicePaid = marking('paid');
export const markInvoiceUnpaid = marking('open');
