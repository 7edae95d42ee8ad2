import { issuedInvoiceShape } from '@iol/contract';
import { dayIn, describeProduct, plusDays, plusMonths, type Day, type IssuedInvoice } from '@iol/domain';
import { productOf } from '../../../server/src/db/fragments';
import { storeInvoices } from '../../../server/src/features/invoices';
import { asSupplier } from '../../../server/src/jobs/as-supplier';
import { demoClients } from '../cast';
import { present, type Demo } from '../demo';

const accounts = [
  { client: 'NORTE', rate: 10, series: { invoice: 'F', credit: 'R' } },
  { client: 'TEJO', rate: 6, series: { invoice: 'FT ', credit: 'NC ' } },
] as const;
type Account = (typeof accounts)[number];

interface Sale {
  description: string;
  qty: number;
  /** Whole euros, so that the tax comes to whole cents. */
  price: number;
  deliveryNotes?: string[];
}

const DAYS_TO_PAY = 30;

async function implantedLenses(demo: Demo, { client }: Account): Promise<(Sale & { day: string })[]> {
  const lines = await demo.runtime.database.db
    .selectFrom('deliveryNote as note')
    .innerJoin('deliveryNoteLine as line', 'line.deliveryNoteId', 'note.id')
    .select(['number', 'createdAt', productOf('line.productId').as('product')])
    .where('note.clientId', '=', demo.clientId(client))
    .where('line.live', '=', true)
    .orderBy('number')
    .execute();
  return lines.map(({ number, createdAt, product }) => ({
    description: describeProduct(product),
    qty: 1,
    price: product.kind === 'lens' ? 148 : 12,
    deliveryNotes: [number],
    day: dayIn(createdAt, demoClients[client].timeZone),
  }));
}

/** Two years of monthly invoices, with a credit note and a replacement. The last week's notes are still to be billed. */
async function historyOf(demo: Demo, account: Account): Promise<IssuedInvoice[]> {
  const { client, rate, series } = account;
  const dayOf = (daysAgo: number): string => plusDays(demo.today(client), -daysAgo);
  const history: IssuedInvoice[] = [];

  function issue(daysAgo: number, sales: Sale[], { type = 'invoice', ...rest }: Partial<IssuedInvoice>): string {
    const issuedAt = dayOf(daysAgo);
    const number = `${series[type]}${issuedAt.slice(0, 4)}/${1040 + history.length * 37}`;
    const net = sales.reduce((sum, { qty, price }) => sum + qty * price, 0);
    const percent = (share: number): string => ((net * share) / 100).toFixed(2);
    history.push(
      issuedInvoiceShape.parse({
        clientId: demo.clientId(client),
        number,
        type,
        issuedAt,
        currency: 'EUR',
        ...rest,
        dueAt: type === 'invoice' ? plusDays(issuedAt, DAYS_TO_PAY) : null,
        netTotal: `${net}`,
        taxes: [{ name: 'IVA', rate: `${rate}`, base: `${net}`, amount: percent(rate) }],
        total: percent(100 + rate),
        lines: sales.map(({ qty, price, ...line }) => ({
          ...line,
          qty: `${qty}`,
          unitPrice: `${price}`,
          taxRate: `${rate}`,
          amount: `${qty * price}`,
        })),
      }),
    );
    return number;
  }

  const implanted = await implantedLenses(demo, account);
  const salesOfMonth = (daysAgo: number, price = 96): Sale[] => [
    ...implanted.filter(({ day }) => day > dayOf(daysAgo + 30) && day <= dayOf(daysAgo)),
    { description: 'Aura Mono', qty: 24 + (daysAgo % 17), price },
    { description: 'Iris Trifocal', qty: 2 + (daysAgo % 7), price: 640 },
  ];

  for (let daysAgo = 700; daysAgo > 70; daysAgo -= 30) issue(daysAgo, salesOfMonth(daysAgo), { status: 'paid' });
  const corrects = issue(70, salesOfMonth(70), { status: 'paid' });
  issue(58, [{ description: 'Iris Trifocal', qty: 1, price: 640 }], { type: 'credit', status: 'paid', corrects });
  issue(40, salesOfMonth(40), {});
  const replaces = issue(10, salesOfMonth(10, 106), {});
  issue(8, salesOfMonth(10), { replaces });
  return history;
}

/** The notes that are still to be billed are left for the visitor to number. */
async function numberInvoicedNotes(demo: Demo, month: Day): Promise<void> {
  const manager = await demo.as('manager', 'NORTE');
  const { idsWithoutOrder: noteIds } = await manager.call('listDeliveryNotes', { month, state: 'invoiced' });
  if (noteIds.length > 0) await manager.call('setPurchaseOrder', { noteIds, purchaseOrder: `PC-${month.slice(0, 7)}` });
}

export async function invoiceStory(demo: Demo): Promise<void> {
  const histories = await Promise.all(accounts.map((account) => historyOf(demo, account)));
  present((await asSupplier(demo.runtime, (scope) => storeInvoices(scope, histories.flat()))).ok);
  await Promise.all([-1, 0].map((months) => numberInvoicedNotes(demo, plusMonths(demo.today('NORTE'), months))));
}
