import { buildClinic } from '../../../../../test/support/clinic';
import { facturae, facturaeInvoice, facturaeTax, pdfOf, ubl } from '../../../../../test/support/invoice-files';
import { implantedNote } from '../../../../../test/support/invoices';
import { serverForFile } from '../../../../../test/support/server';
import { asSupplier } from '../../../jobs/as-supplier';
import { importInvoiceXml } from './import-invoice-xml';

const server = serverForFile();
let clinic;
beforeEach(async () => {
  clinic = await buildClinic(server);
});

const send = (text, options = { client: clinic.code }) =>
  asSupplier(server.runtime, (scope) => importInvoiceXml(scope, text, options));

async function imported(text) {
  const { invoices, errors } = await send(text);
  expect(errors).toBeUndefined();
  return Promise.all(invoices.map(({ id }) => clinic.manager.call('getInvoice', { id })));
}

const setTaxId = ({ id }, taxId) => server.db.updateTable('client').set({ taxId }).where('id', '=', id).execute();

test('a signed Facturae batch keeps its discounts, withheld tax, last due date and our notes', async () => {
  const note = await implantedNote(clinic);
  const discounted = facturaeInvoice('002', {
    TaxesOutputs: facturaeTax('03', '7', '90', '6.30'),
    TaxesWithheld: facturaeTax('04', '15', '90', '13.50'),
    InvoiceTotals: {
      GeneralDiscounts: { Discount: { DiscountReason: 'Rápel', DiscountAmount: '10' } },
      InvoiceTotal: '82.80000000',
    },
    PaymentDetails: { Installment: [{ InstallmentDueDate: '2026-05-02' }, { InstallmentDueDate: '2026-04-02' }] },
  });

  expect(
    await imported(facturae('', [facturaeInvoice('001', { notes: ['ALB-7', note.number] }), discounted])),
  ).toMatchObject([
    {
      number: 'A 001',
      total: '110.00',
      lines: [{ description: 'Lente tórica & <inyector>', unitPrice: '100', deliveryNotes: [{ id: note.id }] }],
    },
    {
      total: '82.80',
      dueAt: '2026-05-02',
      taxes: [
        { name: 'IGIC', amount: '6.3' },
        { name: 'IRPF', amount: '-13.5' },
      ],
      lines: [{ amount: '100' }, { description: 'Rápel', amount: '-10' }],
    },
  ]);
});

test.each([
  ['01', '99.00', 'replaces', '99.00'],
  ['01', '-110.00', 'corrects', '0.00'],
  ['02', '-11.00', 'corrects', '99.00'],
  ['02', '11.00', 'corrects', '121.00'],
])(
  'method %s for %s %s its invoice, and the two sum to %s',
  async (CorrectionMethod, InvoiceTotal, relation, total) => {
    const corrective = { InvoiceNumber: '1', InvoiceSeriesCode: 'A', CorrectionMethod };
    const second = facturaeInvoice('2', { corrective, InvoiceTotals: { InvoiceTotal } });

    const [, { related }] = await imported(facturae('', [facturaeInvoice('1'), second]));

    expect(related).toMatchObject([{ relation, number: 'A 1' }]);
    const { sums } = await clinic.manager.call('listInvoices', { from: '2026-03-01', to: '2026-03-31' });
    expect(sums).toEqual([{ currency: 'EUR', total }]);
  },
);

test('a UBL credit note written positive counts as negative', async () => {
  const BillingReference = { InvoiceDocumentReference: { ID: 'FT 1' } };

  expect(await imported(ubl('CreditNote', 'NC 1', { BillingReference }))).toMatchObject([
    {
      type: 'credit',
      issuedAt: '2026-03-02',
      total: '-106.00',
      payable: '-56.00',
      lines: [{ qty: '-2', unitPrice: '50', taxRate: '6' }],
      related: [{ relation: 'corrects', number: 'FT 1' }],
    },
  ]);
});

test("only the invoice's own PDF is kept, and the same file again changes nothing", async () => {
  const attached = (ID, bytes) => ({ ID, Attachment: { EmbeddedDocumentBinaryObject: bytes.toString('base64') } });
  const others = [attached('1', Buffer.from('text')), attached('Guia de remessa', pdfOf('guia'))];
  const file = ubl('Invoice', 'FT 2', { AdditionalDocumentReference: [...others, attached('3', pdfOf())] });

  expect(await imported(ubl('Invoice', 'FT 1', { AdditionalDocumentReference: others }))).toMatchObject([
    { hasOriginalPdf: false },
  ]);
  expect(await imported(file)).toMatchObject([{ hasOriginalPdf: true }]);
  expect((await send(file)).invoices).toMatchObject([{ change: 'unchanged' }]);
});

test('the tax id finds its one client, and otherwise the message says why not', async () => {
  const file = facturae('ESQ2877004H', facturaeInvoice('1'));
  const message = async (text, options = {}) => (await send(text, options)).errors?.[0].message;

  expect(await message(ubl('Invoice', '1'))).toMatch('no trae el NIF');
  expect(await message(file)).toMatch('Ningún cliente tiene el NIF ESQ2877004H');
  expect(await message(file, { client: 'NADIE' })).toMatch('el código NADIE');
  await setTaxId(clinic, 'q-2877004.h');
  expect(await message(file)).toBeUndefined();
  await setTaxId(await buildClinic(server), 'Q2877004H');
  expect(await message(file)).toMatch('Varios clientes');
});

test.each([
  ['entities', `<!DOCTYPE a [<!ENTITY x "y">]>${ubl('Invoice', '&x;')}`, 'DOCTYPE'],
  ['deep nesting', '<a>'.repeat(1e6), 'demasiados'],
  ['an endless tag', `<a b="${'x'.repeat(9000)}"/>`, 'demasiados'],
  ['too many lines', ubl('Invoice', '1', { InvoiceLine: Array(25_001).fill('') }), 'demasiados'],
  ['too many bytes', ' '.repeat(21 * 2 ** 20), '20 MB'],
  ['its end cut off', ubl('Invoice', '1').slice(0, -10), 'incompleto'],
  ['two roots', ubl('Invoice', '1').repeat(2), 'mal formado'],
  ['another format', '<Order/>', 'no es una factura'],
  ['a decimal comma', ubl('Invoice', '1', { LegalMonetaryTotal: { TaxInclusiveAmount: '1,5' } }), 'no es válido'],
])('a file with %s is refused', async (_, text, message) => {
  expect((await send(text)).errors).toMatchObject([{ message: expect.stringContaining(message) }]);
});
