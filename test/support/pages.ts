import { isDeepStrictEqual } from 'node:util';
import { hideToolbars, workerChromium } from './worker-chromium';

// A new profile starts a process, and fetches and compiles every script: more work than most tests are. So a profile
// and its page are wiped after their test and serve another. They keep only the browser's cache of the built files.
const wiped = [];
const inUse = [];
const errors = [];

async function newProfile(options, viewport) {
  const context = await (await workerChromium()).newContext({ serviceWorkers: 'block', viewport, ...options });
  context.setDefaultTimeout(20_000);
  context.on('weberror', (fault) => errors.push(fault.error().stack));
  const page = await context.newPage();
  return { options, context, page, devTools: await context.newCDPSession(page) };
}

async function wipe({ options, context, page, devTools }) {
  const quietly = { behavior: 'ignoreErrors' };
  await Promise.all([
    page.removeAllListeners(undefined, quietly),
    page.unrouteAll(quietly),
    context.unrouteAll(quietly),
  ]);
  await Promise.all([context.clearPermissions(), context.setOffline(false)]);
  // A file of the same site, so that its process stays.
  await page.goto('/icon.svg');
  await Promise.all([
    page.mouse.move(0, 0),
    page.emulateMedia({ colorScheme: 'light' }),
    devTools.send('Page.resetNavigationHistory'),
    devTools.send('Storage.clearDataForOrigin', { origin: options.baseURL, storageTypes: 'all' }),
  ]);
}

/**
 * A page in a profile of its own, with no cookies or storage. A test that changes what `wipe` does not undo, such as
 * the page's clock, passes `disposable`. Any option of Playwright's beyond those named here implies that.
 */
export async function openPage({ baseURL, locale, viewport, permissions, reducedMotion, disposable, ...further }) {
  const options = { baseURL, locale, reducedMotion, ...further };
  const index = wiped.findLastIndex((profile) => isDeepStrictEqual(profile.options, options));
  const profile = index < 0 ? await newProfile(options, viewport) : wiped.splice(index, 1)[0];
  inUse.push({ ...profile, disposable: disposable || Object.keys(further).length > 0 });
  await Promise.all([profile.context.grantPermissions(permissions), profile.page.setViewportSize(viewport)]);
  await hideToolbars(profile.devTools);
  return profile.page;
}

async function release(profile) {
  const { context, page, disposable } = profile;
  if (disposable || page.isClosed() || context.pages().length > 1) return context.close();
  await wipe(profile);
  wiped.push(profile);
}

/** Takes back every page that is open, and gives the errors that their scripts left uncaught. */
export async function closePages() {
  await Promise.all(inUse.splice(0).map(release));
  return errors.splice(0);
}
