import type { Page, Request } from 'playwright-core';
import { eventually } from '../../test/support/eventually';
import { goTo, scanByKeyboard, tap } from '../../test/support/gestures';
import type { Place } from './places';

/** Takes a signed-in page from place to place as the browser's own arrows do, with no page load. */
export function walker(page: Page, basePath = '/'): (place: Place) => Promise<void> {
  const unanswered = new Set<Request>();
  page.on('request', (request) => request.url().includes('/api/') && unanswered.add(request));
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));

  async function isIdle(): Promise<boolean> {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return !(await page.locator(':is([role=progressbar], [aria-busy=true]):visible').count()) && unanswered.size === 0;
  }
  // Twice, as one answer may start the next read.
  const settle = (): Promise<unknown> => eventually(async () => (await isIdle()) && isIdle());

  let visits = 0;
  return async ([path, ...steps]) => {
    // A screen starts afresh when its parameters change, which closes what the last visit opened.
    const url = new URL(basePath + path, page.url());
    url.searchParams.set('visit', String(++visits));
    await goTo(page, url.href);
    await settle();
    const discard = page.locator('[role=dialog] button', { hasText: /^Descartar$/ });
    if (await discard.isVisible()) await discard.click().then(settle);

    for (const step of steps) {
      await ('scan' in step ? scanByKeyboard(page, step.scan) : tap(page, step));
      await settle();
    }
  };
}
