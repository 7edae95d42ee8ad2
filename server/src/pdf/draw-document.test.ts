import { pdfPages, pdfText } from '../../../test/support/pdf';
import { drawPdf } from '.';

const cover = { language: 'es', issuer: 'Proveedor', title: 'Listado', footer: 'Pie de página' };
const columns = [
  { heading: 'Concepto', text: (item) => item },
  { heading: 'Unidades', width: 80, text: () => 'una' },
];
const tableOf = (items) => drawPdf(cover, (page) => page.table(columns, items));

test('signs and letters beyond Latin-1 print as typed', async () => {
  const typed = '−3,50 D ≥ ±0,25 € “ñçã” Łódź Ștefan Олена Ωμέγα (a\\b) <i>';

  expect(await pdfText(await tableOf([typed]))).toContain(typed);
  expect(await pdfText(await tableOf(['Jose\u0301\tuno\r\ndos']))).toContain('José uno dos');
});

test('a long table loses no row, and each page has the headings, the footer and its number', async () => {
  const items = Array.from({ length: 100 }, (_, index) => `Lente-${index}`);
  const pages = await pdfPages(await tableOf(items));

  expect(pages.length).toBeGreaterThan(2);
  expect(pages.join(' ').match(/Lente-\d+/g)).toEqual(items);
  for (const [index, page] of pages.entries()) {
    for (const text of ['Concepto', 'Pie de página', `${index + 1} / ${pages.length}`]) expect(page).toContain(text);
  }
});

test('a cell taller than a page, or a word wider than its column, runs on', async () => {
  const text = await pdfText(await tableOf(['renglón\n'.repeat(150), 'W'.repeat(300), 'Última']));

  expect(text.match(/renglón/g)).toHaveLength(150);
  expect(text.match(/W/g)).toHaveLength(300);
  expect(text).toContain('Última');
});
