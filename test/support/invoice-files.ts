export const pdfOf = (label = 'original') => Buffer.from(`%PDF-1.4\n% ${label}\n%%EOF\n`);

/** Elements from an object's keys, each with the prefix. An array repeats its element. */
function xmlOf(content, prefix = '') {
  if (typeof content !== 'object') return content;
  return Object.entries(content)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map((each) => `<${prefix}${name}>${xmlOf(each, prefix)}</${prefix}${name}>`),
    )
    .join('\r\n');
}

export const facturaeTax = (TaxTypeCode, TaxRate, base, amount) => ({
  Tax: { TaxTypeCode, TaxRate, TaxableBase: { TotalAmount: base }, TaxAmount: { TotalAmount: amount } },
});

/** One lens for 110 €. */
export const facturaeInvoice = (InvoiceNumber, { notes = [], corrective, ...elements } = {}) => ({
  InvoiceHeader: { InvoiceNumber, InvoiceSeriesCode: 'A', Corrective: corrective },
  InvoiceIssueData: { IssueDate: '2026-03-02', InvoiceCurrencyCode: 'EUR' },
  TaxesOutputs: facturaeTax('01', '10.00', '100.00', '10.00'),
  InvoiceTotals: { TotalGrossAmountBeforeTaxes: '100.00', InvoiceTotal: '110.00', TotalExecutableAmount: '110.00' },
  Items: {
    InvoiceLine: {
      DeliveryNotesReferences: { DeliveryNote: notes.map((DeliveryNoteNumber) => ({ DeliveryNoteNumber })) },
      ItemDescription: 'Lente t&#243;rica &amp; <![CDATA[<inyector>]]>',
      Quantity: '1.0',
      UnitPriceWithoutTax: '1.0E2',
      GrossAmount: '100.000000',
      TaxesOutputs: facturaeTax('01', '10.00', '100.00', '10.00'),
    },
  },
  ...elements,
});

export const facturae = (TaxIdentificationNumber, Invoice) => `<?xml version="1.0" encoding="UTF-8"?>
  <ns2:Facturae xmlns:ns2="http://www.facturae.es/Facturae/2014/v3.2.1/Facturae">
    ${xmlOf({ Parties: { BuyerParty: { TaxIdentification: { TaxIdentificationNumber } } }, Invoices: { Invoice } })}
    <ds:Signature xmlns:ds="http://www.w3.org/2000/09/xmldsig#"><ds:SignatureValue>AA==</ds:SignatureValue></ds:Signature>
  </ns2:Facturae>`;

/** Two lenses for 106 €, priced by the ten. */
export const ubl = (root, ID, elements = {}) =>
  `<${root} xmlns="urn:oasis:names:specification:ubl:schema:xsd:${root}-2" xmlns:u="urn:components">${xmlOf(
    {
      ID,
      IssueDate: '2026-03-02+01:00',
      DocumentCurrencyCode: 'EUR',
      TaxTotal: { TaxSubtotal: { TaxableAmount: '100', TaxAmount: '6', TaxCategory: { ID: 'AA', Percent: '6' } } },
      LegalMonetaryTotal: { TaxExclusiveAmount: '100', TaxInclusiveAmount: '106.00', PayableAmount: '56.00' },
      [`${root}Line`]: {
        [root === 'Invoice' ? 'InvoicedQuantity' : 'CreditedQuantity']: '2',
        LineExtensionAmount: '100.00',
        Item: { Name: 'Lente', ClassifiedTaxCategory: { Percent: '6' } },
        Price: { PriceAmount: '500', BaseQuantity: '10' },
      },
      ...elements,
    },
    'u:',
  )}</${root}>`;
