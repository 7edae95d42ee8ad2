import { readdirSync, readFileSync } from 'node:fs';
import { emailOf } from '../../dev/demo/cast';
import { loadDemo } from '../../dev/demo/load-demo';
import { findRecords } from '../../dev/screenshots/find-records';
import { placesOf } from '../../dev/screenshots/places';
import { walker } from '../../dev/screenshots/walker';
import { browserForFile, button, screenshot, signIn, tap } from '../support/browser';
import { wcagViolations } from '../support/wcag';

const WALK_TIMEOUT_MS = 300_000;
const product = browserForFile();
let places;

beforeAll(async () => {
  const { server } = product;
  places = placesOf(await findRecords(await loadDemo(server, server.clock)));
}, WALK_TIMEOUT_MS);

async function enterClinic(page) {
  await tap(page, 'Clínica Demo Norte');
  await expect(page).toShow('Contacto');
}

test('the walk leaves out no registered screen', () => {
  const shapeOf = (path) => path.replace(/\?.*/, '').replace(/:\w+|[\da-f-]{36}/g, ':id');
  const registered = readdirSync('app/src/features')
    .flatMap((feature) => [...readFileSync(`app/src/features/${feature}/index.ts`, 'utf8').matchAll(/path: '(.*?)'/g)])
    .map(([, path]) => shapeOf(path));
  const walked = Object.values(places).flatMap((group) => Object.values(group).map(([path]) => shapeOf(path)));

  expect(new Set(walked)).toEqual(new Set(registered));
});

test.each(['surgeon', 'rep'])(
  'every screen of a %s meets WCAG 2.2 AA, with a clean console',
  async (user) => {
    const page = await product.open();
    const visit = walker(page);
    const faults = [];
    let isDark = user === 'rep';

    async function audit(name, arrive) {
      await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
      isDark = !isDark;
      await arrive();
      await screenshot(page, `walk-${name}`);
      const failedReads = await page.getByText('Reintentar').filter({ visible: true }).allTextContents();
      faults.push(...[...failedReads, ...(await wcagViolations(page))].map((fault) => `${name}: ${fault}`));
    }

    await audit('sign-in', () => expect(page).toShow('Enviar código'));
    await signIn(page, product.server, { email: emailOf(user) });
    page.on('console', (message) => faults.push(`${page.url()}: ${message.text()}`));
    await audit('choose-client', () => expect(page).toShow('Elija un centro'));
    await enterClinic(page);
    for (const [name, place] of Object.entries(places[user])) await audit(name, () => visit(place));

    expect(faults).toEqual([]);
  },
  WALK_TIMEOUT_MS,
);

const hasFocus = (locator) => locator.evaluate((node) => node.matches(':focus-visible'));

async function tabTo(locator) {
  await locator.waitFor();
  for (let presses = 0; presses < 60 && !(await hasFocus(locator)); presses++)
    await locator.page().keyboard.press('Tab');
  expect(await locator.evaluate((node) => getComputedStyle(node).outlineStyle)).toBe('solid');
}

test('a nurse works by keyboard alone, and hears the verdict', async () => {
  const page = await product.open({ email: emailOf('nurse') });
  const visit = walker(page);
  const press = (locator, key) => tabTo(locator).then(() => page.keyboard.press(key));

  await press(button(page, /^Cirugías/), 'Enter');
  await press(button(page, 'Nueva cirugía'), 'Space');
  await press(button(page, 'Hora:'), 'Enter');
  await tabTo(page.getByRole('dialog').getByRole('radio', { name: '02' }));
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await hasFocus(button(page, 'Hora:'))).toBe(true);

  await press(button(page, 'Volver'), 'Enter');
  await button(page, 'Nueva cirugía').and(page.locator(':focus')).waitFor();
  await press(page.getByRole('radio', { name: 'Pedidos por fecha' }), 'Space');
  await expect(page).toShow('Pedir para el almacén');
  await press(page.getByRole('radio', { name: 'Calendario' }), 'Enter');
  await expect(page).toShow('Nueva cirugía');

  await visit(places.surgeon['ready-to-confirm']);
  await expect(page.getByRole('alert').first()).toShow('Lente correcta');
  const restock = page.getByRole('checkbox', { name: 'Reponer esta lente' });
  await press(restock, 'Space');
  expect(await restock.isChecked()).toBe(false);
  await press(restock, 'Enter');
  expect(await restock.isChecked()).toBe(true);
});

test('Tab goes through a long list in the order shown', async () => {
  const page = await product.open({ email: emailOf('rep') });
  const visit = walker(page);
  await enterClinic(page);
  await visit(places.rep['review-count']);
  await tabTo(button(page, /^Aura Mono/).first());

  const powers = [];
  for (let row = 0; row < 40; row++) {
    const [, power] = /Aura Mono (\S+)/.exec(await page.locator(':focus').innerText()) ?? [];
    powers.push(Number(power?.replace('−', '-').replace(',', '.')));
    await page.keyboard.press('Tab');
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
  }

  const steps = powers.slice(1).map((power, row) => power - powers[row]);
  expect(steps.filter((step) => !(step >= 0 && step <= 1))).toEqual([]);
});
