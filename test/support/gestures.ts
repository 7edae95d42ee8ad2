import { writeElementString, type Labelled } from '@iol/domain';
import type { Locator, Page } from 'playwright-core';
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

/** Types a unit's code, or any text, as a USB scanner does. */
export async function scanByKeyboard(page: Page, unit: Labelled | string) {
  const [first = '', ...rest] = (typeof unit === 'string' ? unit : writeElementString(unit)).split('\u001d');
  await page.keyboard.type(first);
  for (const field of rest) {
    await page.keyboard.press('Control+]');
    await page.keyboard.type(field);
  }
  await page.keyboard.press('Enter');
}
