import { browserForFile, firstVisitTo, screenshot, signIn, tap } from '../support/browser';
import { buildClinic } from '../support/clinic';
import { eventually } from '../support/eventually';

const { server, open } = browserForFile({ enter: firstVisitTo });

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const profileTakes = (user, locale) => eventually(async () => (await user.call('getMe')).locale === locale);

test('check 11: a Portuguese device starts in Portuguese, and a switch to Spanish is immediate and lasts', async () => {
  const { surgeon } = await buildClinic(server);
  const page = await open(null, { locale: 'pt-PT' });
  await expect(page).toShow('Iniciar sessão');
  await signIn(page, server, surgeon);
  for (const label of ['Cirurgias', 'Dados e moradas', 'O seu especialista']) await expect(page).toShow(label);
  await screenshot(page, 'home-pt');

  await choose(page, 'ES');
  for (const label of ['Cirugías', 'Datos y direcciones', 'Su especialista']) await expect(page).toShow(label);
  await profileTakes(surgeon, 'es');

  await page.reload();
  await expect(page).toShow('Datos y direcciones');
  await expect(await open(surgeon, { locale: 'pt-PT' })).toShow('Datos y direcciones');
});

test('any other device starts in Spanish, and a language chosen offline is saved on reconnecting', async () => {
  const { nurse } = await buildClinic(server);
  const page = await open(nurse, { locale: 'en-GB' });
  await tap(page, 'Ajustes');
  await expect(page).toShow('Español');
  await page.context().setOffline(true);

  await choose(page, 'PT');
  await expect(page).toShow('Definições');
  await screenshot(page, 'settings-pt');
  expect((await nurse.call('getMe')).locale).toBe('es');

  await page.context().setOffline(false);
  await profileTakes(nurse, 'pt');
});
