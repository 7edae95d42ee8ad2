import { readFile } from 'node:fs/promises';
import { writeElementString, type Labelled } from '@iol/domain';
import type { Locator, Page } from 'playwright-core';
import { eventually } from './eventually';
import { takeSignInCode, type Mailed } from './mail';

export const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name });
export const tap = (page: Page | Locator, name: string | RegExp) => button(page, name).click();

/** Signs in through the screens, with the code from the mail. */
export async function signIn(page: Page, server: Mailed, { email }: { email: string }) {
  await page.getByLabel(/Correo electrónico|Endereço de e-mail/).fill(email);
  await tap(page, 'Enviar código');
  await page.getByLabel(/Código de acc?ess?o/).fill(await takeSignInCode(server, email));
  await tap(page, /^Entrar$/);
}

/** Opens a picker field and chooses in its sheet. */
export async function pick(page: Page, field: string, option: string) {
  await tap(page, `${field}:`);
  await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
}

/** Taps the button, and gives the bytes of the file that it saves. */
export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await file.path());
}

/** Goes to the path as the browser's own arrows do, with no page load. */
export const goTo = (page: Page, path: string) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** Turns the wheel over the list under the pointer until it has drawn that row. */
export const scrollTo = (row: Locator) =>
  eventually(async () => (await row.isVisible()) || row.page().mouse.wheel(0, 600));

const CONTROL = 2;
const specialKeys: Record<string, object> = {
  '\u001d': { key: ']', code: 'BracketRight', modifiers: CONTROL },
  '\n': { key: 'Enter', code: 'Enter', windowsVirtualKeyCode: 13, text: '\r' },
};

/** Types each unit's code, or any text, as a USB scanner does, but with no pause at all. */
export async function scanByKeyboard(page: Page, ...units: (Labelled | string)[]) {
  const typed = units.map((unit) => `${typeof unit === 'string' ? unit : writeElementString(unit)}\n`).join('');
  const input = await page.context().newCDPSession(page);
  // All at one instant: a busy machine would leave gaps between the keys, which the app takes for a person's.
  const timestamp = Date.now() / 1000;
  const send = (type: 'keyDown' | 'keyUp', text: string) =>
    input.send('Input.dispatchKeyEvent', { type, timestamp, ...(specialKeys[text] ?? { key: text, text }) });
  await Promise.all([...[...typed].map((text) => send('keyDown', text)), send('keyUp', '\n')]);
  await input.detach();
}
