import { spellDay } from '@iol/domain';
import { browserForFile, signIn, tap } from '../support/browser';
import { buildClinic } from '../support/clinic';

const { server, open } = browserForFile();

// At each of these instants the browser's own calendar shows another day.
test.each([
  ['Atlantic/Azores', 'Pacific/Auckland', '2031-01-01T00:30Z', '2030-12-31', '2030-12-31T10:00:00.000Z'],
  ['Europe/Madrid', 'America/Los_Angeles', '2030-03-30T23:05Z', '2030-03-31', '2030-03-31T07:00:00.000Z'],
  ['Atlantic/Canary', 'Pacific/Honolulu', '2030-10-26T23:05Z', '2030-10-27', '2030-10-27T09:00:00.000Z'],
])("today at 09:00 in %s is the clinic's, from a browser in %s", async (timeZone, timezoneId, now, today, startsAt) => {
  server.clock.set(now);
  const clinic = await buildClinic(server, { timeZone });
  const page = await open(null, { timezoneId });
  await page.clock.setSystemTime(now);
  await signIn(page, server, clinic.surgeon);

  await tap(page, 'Cirugías');
  await tap(page, 'Nueva cirugía');
  await page.getByLabel('Quirófano').fill('Quirófano 2');
  await page.getByLabel('Código de paciente').fill('P-0418');
  await page.getByRole('radio', { name: 'Ojo derecho' }).click();
  await tap(page, /^Guardar$/);

  await page.getByRole('radio', { name: `${spellDay(today, 'es')}, 1 cirugía` }).waitFor();
  await expect(page.getByRole('button', { name: 'P-0418 · OD' })).toShow('09:00');
  expect((await clinic.nurse.call('listSurgeries', { from: today, to: today })).items).toMatchObject([{ startsAt }]);
});
