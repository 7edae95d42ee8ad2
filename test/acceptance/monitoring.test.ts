import { sql } from 'kysely';
import { bugsnagForFile } from '../stand-ins/bugsnag-receiver';
import { browserForFile, scanByKeyboard, screenshot, tap } from '../support/browser';
import { launchNode } from '../support/built-server';
import { buildAdministrator, buildClinic } from '../support/clinic';
import { eventually } from '../support/eventually';

const settings = { BUGSNAG_BROWSER_KEY: 'b'.repeat(32), BUGSNAG_SERVER_KEY: 'a'.repeat(32) };
const bugsnag = bugsnagForFile(settings);
beforeEach(() => void bugsnag.reports.splice(0));

const { server, open, openBackOffice } = browserForFile({ settings });

const nextReport = () => eventually(() => bugsnag.reports.shift());

test('a crash in the browser is reported with its scan outcomes and two ids, and nothing else of the user', async () => {
  const clinic = await buildClinic(server);
  const { surgery, lens } = await clinic.prepareImplant();
  const page = await open(clinic.nurse);
  await tap(page, 'Escanear lente');
  await expect(page).toShow('Escribir serie');
  await scanByKeyboard(page, lens);
  await expect(page).toShow('Lente correcta');

  await page.evaluate((patientRef) => {
    console.log(patientRef);
    dispatchEvent(
      new ErrorEvent('error', { lineno: 1, error: new Error(`Cannot read "${patientRef}" at ${location.href}`) }),
    );
  }, surgery.patientRef);

  const report = await nextReport();
  const [event] = report.events;
  expect(report.apiKey).toBe(settings.BUGSNAG_BROWSER_KEY);
  expect(event).toMatchObject({ unhandled: true, exceptions: [{ message: 'Cannot read … at …' }] });
  expect([event.user, event.metaData, event.request]).toEqual([
    { id: clinic.nurse.id },
    { client: { id: clinic.id } },
    { clientIp: '[REDACTED]' },
  ]);
  expect(event.breadcrumbs).toMatchObject([{ name: 'Scan', metaData: { kind: 'lens', verdict: 'green' } }]);
  for (const secret of [surgery.patientRef, surgery.id, lens.serial, clinic.nurse.email])
    expect(JSON.stringify(report)).not.toContain(secret);
});

test('a screen that cannot be drawn is reported, and the user can go on', async () => {
  const clinic = await buildClinic(server);
  const { lens } = await clinic.prepareImplant();
  const page = await open(clinic.nurse);
  await tap(page, 'Escanear lente');
  await expect(page).toShow('Escribir serie');
  const garble = async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), candidates: null } });
  await page.route('**/scans/check', garble, { times: 1 });

  await scanByKeyboard(page, lens);

  await expect(page).toShow('No se ha podido mostrar esta pantalla');
  await screenshot(page, 'error-screen');
  expect((await nextReport()).events).toMatchObject([{ unhandled: true, exceptions: [{ errorClass: 'TypeError' }] }]);
  await tap(page, 'Reintentar');
  await tap(page, lens.serial);
  await expect(page).toShowVerdict('green', 'Lente correcta');
});

test('a page of the back office that cannot be drawn is reported, and the menu goes on working', async () => {
  const administrator = await buildAdministrator(server);
  const page = await openBackOffice(administrator, { path: '/exports' });
  await page.route('**/api/admin/tokens', (route) => route.fulfill({ json: { items: null } }));

  await page.getByRole('link', { name: 'Claves de API' }).click();

  await expect(page).toShow('No se ha podido mostrar esta página');
  expect((await nextReport()).events).toMatchObject([
    { unhandled: true, user: { id: administrator.id }, exceptions: [{ errorClass: 'TypeError' }] },
  ]);
  await page.getByRole('link', { name: 'Importar' }).click();
  await expect(page).toShow('Elegir archivo');
});

test('without a key the browser never fetches the SDK', async () => {
  const page = await open(null);
  const scripts = [];
  await page.route('**/api/monitoring', (route) => route.fulfill({ json: { bugsnag: null } }));
  await page.goto('about:blank');
  page.on('request', (request) => scripts.push(request.url()));

  await page.goto('/', { waitUntil: 'networkidle' });
  expect(scripts.filter((url) => /bugsnag/i.test(url))).toEqual([]);
  expect(await (await fetch(`${server.url}/sw.js`)).text()).not.toMatch(/bugsnag/i);

  await page.unroute('**/api/monitoring');
  await Promise.all([page.waitForRequest(/bugsnag/i), page.reload()]);
});

test("the server reports a fault without the request or PostgreSQL's row, and no refusal", async () => {
  const clinic = await buildClinic(server);
  await sql`alter table surgery add constraint broken check (room <> 'Sala reservada')`.execute(server.db);
  const surgery = { startsAt: new Date().toISOString(), room: 'Sala reservada', patientRef: 'P-SECRETO', eye: 'OD' };

  expect(await clinic.rep.refusal('createSurgery', surgery)).toBe('no_access');
  expect(await clinic.nurse.refusal('createSurgery', surgery)).toBe('internal_error');

  const report = await nextReport();
  const [event] = report.events;
  expect(report.apiKey).toBe(settings.BUGSNAG_SERVER_KEY);
  expect([event.user, event.metaData, event.request, event.breadcrumbs]).toEqual([
    { id: clinic.nurse.id },
    { client: { id: clinic.id } },
    {},
    [],
  ]);
  expect(JSON.stringify(report)).not.toMatch(/Sala reservada|P-SECRETO|Failing row|127\.0\.0\.1|\/api\//);
  expect(bugsnag.reports).toEqual([]);
});

test('while the service is down reports wait, and then arrive as they were made', async () => {
  const clinic = await buildClinic(server);
  const page = await open(clinic.nurse, { path: '/settings' });
  bugsnag.isDown = true;

  server.runtime.ports.monitor.report(new Error('On the server'), { userId: clinic.nurse.id, clientId: clinic.id });
  await page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new Error('In the browser') })));
  const firstOf = (reports, key) => eventually(() => reports.find(({ apiKey }) => apiKey === key)?.events[0]);
  const keys = [settings.BUGSNAG_SERVER_KEY, settings.BUGSNAG_BROWSER_KEY];
  for (const key of keys) await firstOf(bugsnag.turnedAway, key);
  await tap(page, 'Cerrar sesión');
  await expect(page).toShow('Enviar código');
  bugsnag.isDown = false;

  for (const key of keys) {
    const { exceptions, unhandled, device } = await firstOf(bugsnag.turnedAway, key);
    const who = { user: { id: clinic.nurse.id }, metaData: { client: { id: clinic.id } } };
    expect(await firstOf(bugsnag.reports, key)).toMatchObject({ exceptions, unhandled, device, ...who });
  }
  expect(bugsnag.reports).toHaveLength(2);
});

test('a rejection that nobody handles is reported, and still ends the server', async () => {
  const program = `
    import { jsonLog } from './server/src/adapters/json-log';
    import { serverMonitor } from './server/src/adapters/monitor';
    serverMonitor({ apiKey: '${settings.BUGSNAG_SERVER_KEY}', endpoint: '${settings.BUGSNAG_ENDPOINT}' }, jsonLog('silent'));
    Promise.reject(new Error('Forgotten'));`;

  const { code } = await launchNode(['--import', 'tsx', '--input-type=module', '--eval', program]).ended;

  expect(code).toBe(1);
  expect(bugsnag.reports).toMatchObject([{ events: [{ unhandled: true, exceptions: [{ message: 'Forgotten' }] }] }]);
});
