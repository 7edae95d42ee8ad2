import { readFile } from 'node:fs/promises';
import { plusDays, plusMonths, spellDay } from '@iol/domain';
import { browserForFile, button, screenshot, scrollTo, tap } from '../support/browser';
import { buildClinic } from '../support/clinic';
import { implantedNote, invoiceOf, lineOf, publish } from '../support/invoices';
import { pdfText } from '../support/pdf';

const { server, open } = browserForFile();

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('check 10: 30 months is an error; a valid range with status paid lists only the paid, and sums them', async () => {
  const clinic = await buildClinic(server);
  const beforeYearEnd = (months) => plusMonths(`${clinic.today().slice(0, 4)}-01-01`, 12 - months);
  const invoices = [
    { number: 'F-101', status: 'paid', total: '1200.10', issuedAt: beforeYearEnd(17) },
    { number: 'F-102', status: 'paid', total: '300.20' },
    { number: 'R-103', status: 'paid', total: '50.00', type: 'credit' },
    { number: 'F-104', status: 'paid', total: '801.78', currency: 'NOK' },
    { number: 'F-105', status: 'paid', issuedAt: beforeYearEnd(19) },
    { number: 'F-106', total: '15084.42' },
    { number: 'F-107', issuedAt: plusDays(clinic.today(), -31), dueAt: plusDays(clinic.today(), -1) },
  ];
  await publish(
    server,
    invoices.map((fields) => invoiceOf(clinic, fields)),
  );
  const page = await open(clinic.manager);
  await expect(button(page, 'Facturas')).toShow('1 pendiente · 1 vencida');
  await tap(page, 'Facturas');
  await expect(page).toShow('F-107');
  await expect(page).toShow('Suma · 5 documentos');
  await screenshot(page, 'invoices');

  await tap(page, 'Filtros');
  await choose(page, clinic.today().slice(0, 4));
  await tap(page, 'Desde:');
  for (const step of ['Año anterior', ...Array(6).fill('Mes anterior')]) await tap(page, step);
  await screenshot(page, 'invoices-day');
  await choose(page, spellDay(beforeYearEnd(30), 'es'));
  await tap(page, 'Ver facturas');
  await expect(page).toShow('El periodo no puede superar los 24 meses');
  await screenshot(page, 'invoices-filters');

  await tap(page, 'Desde:');
  await tap(page, 'Año siguiente');
  await choose(page, spellDay(beforeYearEnd(18), 'es'));
  await expect(page).not.toShow('El periodo no puede superar');
  await tap(page, 'Ver facturas');
  await expect(page).not.toShow('Ver facturas');
  await choose(page, 'Pagadas');

  for (const text of ['Suma · 4 documentos', '1450,30 €', 'F-101']) await expect(page).toShow(text);
  expect(await page.getByText(/^[FR]-\d+$/).allInnerTexts()).toEqual(['R-103', 'F-104', 'F-102', 'F-101']);
});

test('an invoice shows its lines and taxes, opens its PDF and leads to its delivery note', async () => {
  const clinic = await buildClinic(server);
  const note = await implantedNote(clinic);
  await publish(server, [
    invoiceOf(clinic, { number: 'FT A/11' }),
    invoiceOf(clinic, {
      number: 'FT A/12',
      replaces: 'FT A/11',
      dueAt: plusDays(clinic.today(), 30),
      netTotal: '160.00',
      total: '169.60',
      taxes: [{ name: 'IVA', rate: '6', base: '160', amount: '9.60' }],
      lines: [
        lineOf({
          description: 'Aura Mono −3,50 D',
          unitPrice: '148',
          amount: '148',
          taxRate: '6',
          deliveryNotes: [note.number],
        }),
        lineOf({ description: 'Viscoelástico (ml)', qty: '1.5', unitPrice: '8.0025', amount: '12', taxRate: '6' }),
      ],
    }),
  ]);
  const page = await open(clinic.manager, { path: '/invoices', locale: 'pt-PT' });
  await expect(button(page, 'FT A/11')).toShow('Substituída');
  await screenshot(page, 'invoices-pt');

  await tap(page, 'FT A/11');
  await tap(page, 'Substituída por FT A/12');
  for (const text of ['1,5 × 8,0025 €', 'IVA 6 % sobre 160,00 €', '169,60 €']) await expect(page).toShow(text);
  await screenshot(page, 'invoice-pt');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Abrir PDF')]);
  expect(download.suggestedFilename()).toBe('FT-A-12.pdf');
  expect(await pdfText(await readFile(await download.path()))).toMatch(/CÓPIA.*Aura Mono −3,50 D.*169,60 €/);

  await tap(page, note.number);
  await expect(page).toShow(note.lines[0].serial);
});

test('a long list loads as it scrolls, and is narrowed by type and number', async () => {
  const clinic = await buildClinic(server);
  const recent = Array.from({ length: 55 }, (_, index) => invoiceOf(clinic, { number: `F-${100 + index}` }));
  await publish(server, [
    ...recent,
    invoiceOf(clinic, { number: 'R-12', type: 'credit', issuedAt: plusMonths(clinic.today(), -20) }),
  ]);
  const page = await open(clinic.surgeon, { path: '/invoices', viewport: { width: 320, height: 640 } });
  await expect(page).toShow('6050,00 €');
  await button(page, 'F-154').hover();
  await screenshot(page, 'invoices-narrow');
  await scrollTo(button(page, 'F-100'));

  await tap(page, 'Filtros');
  await choose(page, 'Abonos');
  await page.getByLabel('Número').fill('12');
  await tap(page, 'Ver facturas');
  await expect(page).toShow('No hay facturas en este periodo');
  await screenshot(page, 'invoices-empty');

  await tap(page, 'Buscar en 24 meses');
  for (const text of ['R-12', 'Suma · 1 documento']) await expect(page).toShow(text);
});
