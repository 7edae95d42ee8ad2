import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { serveWeb } from '../../server/src/http/serve-web';
import { fileCamera } from './camera';
import { launchChromium } from './chromium';
import { button, scanByKeyboard, signIn, tap } from './gestures';
import { returnTo } from './returning-user';
import { serverForFile } from './server';

export { button, scanByKeyboard, signIn, tap };

/** Opens the path in a browser that has never been there, and signs in. */
export async function firstVisitTo(page, path, { server, user }) {
  await page.goto(path);
  await signIn(page, server, user);
  await page.getByLabel(/Código de acc?ess?o/).waitFor({ state: 'detached' });
}

/**
 * The production build in Chromium, with a real server behind it and a camera that the test aims.
 * Tests that are about signing in pass `enter: firstVisitTo`.
 */
export function browserForFile({ settings, server, enter = returnTo } = {}) {
  let browser;
  // No taller than the labels need, since the decoder searches every frame.
  const product = { camera: fileCamera(272), errors: [] };
  beforeAll(async () => (browser = await launchChromium(product.camera.flags)));
  afterAll(async () => {
    await browser.close();
    product.camera.remove();
  });
  product.server =
    server ??
    serverForFile({
      settings,
      beforeListening: (http) => serveWeb(http, { '/': resolve('app/dist/web'), '/admin': resolve('backoffice/dist') }),
    });

  afterEach(async () => {
    product.camera.showNothing();
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(product.errors.splice(0)).toEqual([]);
  });

  /** A phone-sized page at that path, signed in when a user is given. Other options are Playwright's. */
  product.open = async (user, { path = '/', ...device } = {}) => {
    const usual = {
      baseURL: product.server.url,
      locale: 'es-ES',
      viewport: { width: 390, height: 800 },
      permissions: ['camera'],
    };
    const context = await browser.newContext({ ...usual, serviceWorkers: 'block', ...device });
    context.setDefaultTimeout(20_000);
    context.on('weberror', (fault) => product.errors.push(fault.error().stack));
    const page = await context.newPage();
    const visit = { server: product.server, user, locale: device.locale ?? usual.locale };
    await (user ? enter(page, path, visit) : page.goto(path));
    return page;
  };
  product.openBackOffice = (user, { path = '', ...device } = {}) =>
    product.open(user, {
      path: `/admin${path}`,
      viewport: { width: 1280, height: 800 },
      reducedMotion: 'reduce',
      ...device,
    });
  return product;
}

/** Opens a picker field and chooses in its sheet. */
export async function pick(page, field, option) {
  await tap(page, `${field}:`);
  await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
}

/** Saves a picture when `SCREENSHOTS` names a folder. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  mkdirSync(process.env.SCREENSHOTS, { recursive: true });
  await page.screenshot({ path: resolve(process.env.SCREENSHOTS, `${name}.png`) });
}
