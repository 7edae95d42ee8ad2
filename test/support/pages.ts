import { isDeepStrictEqual } from 'node:util';
import { hideToolbars, workerChromium } from './worker-chromium';

// A new profile starts a process, and fetches and compiles every script: more work than most tests are. So a profile
// is wiped after its test and serves another. All that it keeps is the browser's cache of the built files.
const idle = [];
const inUse = [];
const errors = [];

async function newProfile(options) {
  const context = await (await workerChromium()).newContext({ serviceWorkers: 'block', ...options });
  context.setDefaultTimeout(20_000);
  context.on('weberror', (fault) => errors.push(fault.error().stack));
  return { context, release: () => context.close() };
}

async function newWipeableProfile(options) {
  const { context } = await newProfile(options);
  // It keeps the process alive between tests.
  const keeper = await context.newPage();
  await keeper.goto('/icon.svg');
  const devTools = await context.newCDPSession(keeper);

  async function release() {
    await Promise.all(context.pages().map((page) => page !== keeper && page.close()));
    await Promise.all([context.clearPermissions(), context.setOffline(false), context.unrouteAll()]);
    await devTools.send('Storage.clearDataForOrigin', { origin: options.baseURL, storageTypes: 'all' });
    idle.push(profile);
  }
  const profile = { options, context, release };
  return profile;
}

function wipedProfile(wanted) {
  const index = idle.findLastIndex(({ options }) => isDeepStrictEqual(options, wanted));
  return index < 0 ? newWipeableProfile(wanted) : idle.splice(index, 1)[0];
}

/**
 * A blank page in a profile of its own, with no cookies or storage. Any further option of Playwright's gives it one that
 * is closed after the test, which `page.clock` needs: that cannot be wiped.
 */
export async function openPage({ baseURL, locale, viewport, permissions, reducedMotion, ...further }) {
  const open = Object.keys(further).length > 0 ? newProfile : wipedProfile;
  const profile = await open({ baseURL, locale, viewport, reducedMotion, ...further });
  inUse.push(profile);
  await profile.context.grantPermissions(permissions);
  const page = await profile.context.newPage();
  await hideToolbars(page);
  return page;
}

/** Closes every page that is open, and gives the errors that their scripts left uncaught. */
export async function closePages() {
  await Promise.all(inUse.splice(0).map(({ release }) => release()));
  return errors.splice(0);
}
