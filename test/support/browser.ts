import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { serveWeb } from '../../server/src/http/serve-web';
import { closePages, openPage } from './pages';
import { serverForFile } from './server';
import { returnTo } from './visits';
import { camera } from './worker-chromium';

export { button, download, goTo, pick, scanByKeyboard, scrollTo, signIn, tap } from './gestures';
export { firstVisitTo } from './visits';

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

/** Saves a picture when `SCREENSHOTS` names a folder. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  mkdirSync(process.env.SCREENSHOTS, { recursive: true });
  await page.screenshot({ path: resolve(process.env.SCREENSHOTS, `${name}.png`) });
}
