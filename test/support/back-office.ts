import { tap } from './gestures';

export const dialogOf = (page) => page.getByRole('dialog');
export const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });
export const follow = (page, name) => page.getByRole('link', { name, exact: true }).click();

export async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields))
    await dialogOf(page).getByLabel(label, { exact: true }).fill(text);
}

export async function choose(page, label, name) {
  await dialogOf(page).getByLabel(label, { exact: true }).click();
  await page.getByRole('option', { name }).click();
}

export async function submit(page, label = 'Guardar') {
  await tap(dialogOf(page), label);
  await dialogOf(page).waitFor({ state: 'detached' });
}
