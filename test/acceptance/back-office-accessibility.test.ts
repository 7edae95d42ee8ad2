import { readdirSync, readFileSync } from 'node:fs';
import { emailOf } from '../../dev/demo/cast';
import { loadDemo } from '../../dev/demo/load-demo';
import { dialogOf, follow } from '../support/back-office';
import { browserForFile, button, goTo, screenshot, signIn, tap } from '../support/browser';
import { eventually } from '../support/eventually';
import { wcagViolations } from '../support/wcag';

const WALK_TIMEOUT_MS = 300_000;
const product = browserForFile();
const administrator = { email: emailOf('admin') };
let supplier;

/** `list` gives the record that a page shows, and `dialogs` names the buttons that open one. */
const pages = {
  ES: {
    '/': {},
    '/orders': { dialogs: [/^Enviar$/] },
    '/shipments/differences': {},
    '/returns': {},
    '/reports': { dialogs: ['Resolver'] },
    '/delivery-notes': {},
    '/invoices/:id': { list: 'listIssuedInvoices', dialogs: ['Vincular albaranes'] },
    '/stock': {},
    '/counts/:id': { list: 'listClientCounts' },
    '/recalls': { dialogs: ['Nueva retirada'] },
    '/clients/:clientId': { list: 'listClients', dialogs: ['Añadir dirección'] },
    '/users': { dialogs: ['Invitar usuario'] },
    '/tokens': { dialogs: ['Nueva clave'] },
    '/exports': {},
  },
  PT: {
    '/shipments': {},
    '/shipments/:id': { list: 'listShipments' },
    '/returns/:id': { list: 'listClientReturns', filter: { state: 'pending' }, dialogs: ['Recusar as pendentes'] },
    '/losses': { dialogs: ['Faturar'] },
    '/invoices': { dialogs: ['Publicar fatura'] },
    '/stock/:id': { list: 'listStock', dialogs: ['Corrigir'] },
    '/counts': {},
    '/recalls/:id': { list: 'listRecalls' },
    '/clients': { dialogs: ['Novo cliente'] },
    '/products': { dialogs: ['Novo produto'] },
    '/users/:id': { list: 'listUsers' },
    '/administrators': {},
    '/passkeys': {},
    '/imports': {},
    '/changes': {},
  },
};

beforeAll(async () => {
  const { server } = product;
  supplier = await (await loadDemo(server, server.clock)).as('admin');
}, WALK_TIMEOUT_MS);

const hasFocus = (locator) => locator.evaluate((node) => node === document.activeElement);
const isLoaded = async (page) => (await page.locator('[role=progressbar], main :text-is("…")').count()) === 0;
const nothingScrollsSideways = () =>
  [...document.querySelectorAll('html, :has(> table)')].every((node) => node.scrollWidth <= node.clientWidth);
const pictureName = (path) => `office${path.replace(/\W+/g, '-')}`;

/** As the browser's own arrows do, with no page load. */
async function visit(page, path, { list, filter = {} } = {}) {
  const id = list && (await supplier.call(list, filter)).items[0].id;
  const address = `/admin${path.replace(/:\w+/, id)}`;
  const title = await page.waitForSelector('h1');
  if (!page.url().endsWith(address)) {
    await goTo(page, address);
    await title.waitForElementState('hidden');
    await page.waitForSelector('h1');
  }
  await eventually(() => isLoaded(page));
}

async function inDialog(page, opener, look) {
  await opener.press('Enter');
  await dialogOf(page).waitFor();
  await eventually(() => isLoaded(page));
  await page.waitForSelector('[role=dialog]:focus-within');
  await look();
  await page.keyboard.press('Escape');
  await eventually(() => hasFocus(opener));
}

test('the walk leaves out no registered page', () => {
  const registered = readdirSync('backoffice/src/features').flatMap(
    (feature) => readFileSync(`backoffice/src/features/${feature}/index.ts`, 'utf8').match(/(?<=path: ')[^']+/g) ?? [],
  );

  expect(Object.values(pages).flatMap(Object.keys).sort()).toEqual([...registered].sort());
});

test(
  'every page and its dialogs meet WCAG 2.2 AA, fit 320 points and leave the console clean',
  async () => {
    const page = await product.openBackOffice(undefined, { path: '/' });
    const desktop = page.viewportSize();
    const faults = [];
    page.on('console', (message) => faults.push(`${page.url()}: ${message.text()}`));

    async function audit(name) {
      // A colour on its way to the other scheme has any contrast.
      await page.waitForFunction(() => !document.getAnimations().some((each) => each instanceof CSSTransition));
      await screenshot(page, name);
      faults.push(...(await wcagViolations(page)).map((fault) => `${name}: ${fault}`));
      await page.setViewportSize({ width: 320, height: 800 });
      await screenshot(page, `narrow-${name}`);
      const fits = page.waitForFunction(nothingScrollsSideways, null, { timeout: 5000 });
      await fits.catch(() => faults.push(`${name}: wider than 320 points`));
      await page.setViewportSize(desktop);
    }

    await expect(page).toShow('Enviar código');
    await audit('office-sign-in');
    await signIn(page, product.server, administrator);
    await expect(page).toShow('Día a día');

    for (const [language, group] of Object.entries(pages)) {
      await page.getByText(language, { exact: true }).click();
      for (const [index, [path, { dialogs = [], ...record }]] of Object.entries(group).entries()) {
        const colorScheme = index % 2 ? 'dark' : 'light';
        await page.emulateMedia({ colorScheme });
        await page.waitForSelector(`[data-mantine-color-scheme=${colorScheme}]`);
        await visit(page, path, record);
        await audit(pictureName(path));
        for (const name of dialogs)
          await inDialog(page, button(page, name).first(), () => audit(`${pictureName(path)}-dialog`));
      }
    }

    expect(faults).toEqual([]);
    expect(await page.getByRole('navigation').evaluate((menu) => menu.scrollHeight - menu.clientHeight)).toBe(0);
  },
  WALK_TIMEOUT_MS,
);

test('a count is found by keyboard, past a failed read and an empty list, and printed', async () => {
  await supplier.call('updateMe', { locale: 'es' });
  const page = await product.openBackOffice(administrator);
  await page.route('**/api/**/counts*', (request) => request.abort(), { times: 1 });
  await follow(page, 'Recuentos');
  await eventually(() => hasFocus(page.getByRole('heading', { name: 'Recuentos' })));
  await expect(page).toShow('Reintentar');
  await screenshot(page, 'office-failed');
  expect(await wcagViolations(page)).toEqual([]);
  await tap(page, 'Reintentar');

  await page.getByPlaceholder('Cliente').fill('Sur');
  await expect(page).toShow('Consulta Demo Sur');
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page).toShow('No hay recuentos cerrados');
  await screenshot(page, 'office-empty');
  expect(await wcagViolations(page)).toEqual([]);
  for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);

  await page.getByRole('link', { name: 'Almacén de quirófano' }).press('Enter');
  await expect(page.getByRole('region', { name: 'No localizadas (1)' })).toShow('Ajustada: No aparece en el armario');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await screenshot(page, 'office-large-text');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Descargar PDF').press('Enter')]);
  expect(download.suggestedFilename()).toMatch(/^Recuento-.*\.pdf$/);
});
