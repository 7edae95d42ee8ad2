import { mkdir } from 'node:fs/promises';
import type { Browser, Page } from 'playwright-core';
import { runProgram } from '../../server/src/entry/run-program';
import { launchChromium } from '../../test/support/chromium';
import { signIn, tap } from '../../test/support/gestures';
import { emailOf } from '../demo/cast';
import { openDemo, present } from '../demo/demo';
import { demoStore } from '../demo/store';
import { serveDemo, type DemoServer } from '../serve-demo';
import { findRecords } from './find-records';
import { placesOf } from './places';
import { walker } from './walker';

const FOLDER = 'docs/images';
const STRIP = ['home', 'calendar', 'green-verdict', 'red-verdict', 'powers'];

async function saveStrip(browser: Browser, pictures: Buffer[]): Promise<void> {
  const page = await browser.newPage();
  const images = pictures.map((png) => `<img style="border-radius:24px" src="data:;base64,${png.toString('base64')}">`);
  await page.setContent(
    `<main style="display:inline-flex;gap:24px;padding:24px;background:#d9e2e5">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: `${FOLDER}/app.png` });
}

async function saveWorkbench(page: Page): Promise<void> {
  await page.setViewportSize({ width: 1280, height: 860 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: '11:00' }).click();
  await app.locator('video').waitFor();
  await tap(page, /^Lens for .* Nova Ready/);
  await app.getByText('Lente correcta').waitFor();
  await page.screenshot({ path: `${FOLDER}/workbench.png` });
}

async function savePictures(browser: Browser, server: DemoServer): Promise<void> {
  const places = placesOf(await findRecords(await openDemo(server, server.clock))).surgeon;
  const page = await browser.newPage({ baseURL: server.url, locale: 'es-ES', viewport: { width: 390, height: 832 } });
  page.setDefaultTimeout(120_000);
  await page.goto('/app/');
  await signIn(page, server, { email: emailOf('manager') });
  await page.getByText('Contacto').waitFor();

  const visit = walker(page, '/app/');
  const pictures = [];
  for (const name of STRIP) {
    await visit(present(places[name]));
    pictures.push(await page.screenshot());
  }
  await mkdir(FOLDER, { recursive: true });
  await saveStrip(browser, pictures);
  await saveWorkbench(page);
}

await runProgram(async () => {
  const store = demoStore('screenshots');
  await store.erase();
  const [server, browser] = await Promise.all([serveDemo(store), launchChromium(['--disable-lcd-text'])]);
  try {
    await savePictures(browser, server);
  } finally {
    await browser.close();
    await server.stop();
    await store.erase();
  }
  console.log(`Saved app.png and workbench.png in ${FOLDER}`);
});
