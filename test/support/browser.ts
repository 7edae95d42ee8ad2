import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { serveWeb } from '../../server/src/http/serve-web';
import { button, scanByKeyboard, signIn, tap } from './gestures';
import { closePages, openPage } from './pages';
import { returnTo } from './returning-user';
import { serverForFile } from './server';
import { camera } from './worker-chromium';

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
  const product = { camera };
  product.server =
    server ??
    serverForFile({
      settings,
      beforeListening: (http) => serveWeb(http, { '/': resolve('app/dist/web'), '/admin': resolve('backoffice/dist') }),
    });

  afterEach(async () => {
    camera.showNothing();
    expect(await closePages()).toEqual([]);
  });

  /** A phone-sized page at that path, signed in when a user is given. Other options are Playwright's. */
  product.open = async (user, { path = '/', locale = 'es-ES', ...device } = {}) => {
    const phone = {
      baseURL: product.server.url,
      locale,
      viewport: { width: 390, height: 800 },
      permissions: ['camera'],
    };
    const page = await openPage({ ...phone, ...device });
    await (user ? enter(page, path, { server: product.server, user, locale }) : page.goto(path));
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
