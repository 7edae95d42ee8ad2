import { screen, within } from '@testing-library/react-native';
import { now, profile, surgery, tokens } from '../../../test/stand-ins/answers';
import { noConnection, refusal } from '../../../test/stand-ins/scripted-backend';
import { openApp, openSignedIn, see, signIn, tap, type } from '../../../test/support/screens';

describe('signing in', () => {
  test('a code leads to the home screen, and the monitor learns the two ids alone', async () => {
    const { server, monitor } = await openSignedIn();

    expect(server.requestsTo('verifyCode')).toMatchObject([{ input: { email: profile().email, code: '12345678' } }]);
    expect(monitor.identify).toHaveBeenLastCalledWith({
      userId: tokens.userId,
      clientId: profile().memberships[0].clientId,
    });
  });

  test('a Portuguese phone opens in Portuguese', async () => {
    openApp({}, { languageTag: 'pt-BR' });

    expect(await screen.findByLabelText('Endereço de e-mail')).toBeOnTheScreen();
  });

  test.each([
    ['invalid_code', 'El código no es correcto o ha caducado'],
    ['account_not_enabled', 'Cuenta no habilitada, contacte con su especialista.'],
    ['too_many_attempts', /^Demasiados intentos/],
  ])('%s is explained, keeps the code and is no error to report', async (code, message) => {
    const { monitor } = openApp({ verifyCode: refusal(code) });

    await signIn();

    await see(message);
    expect(screen.getByLabelText('Código de acceso')).toHaveDisplayValue('12345678');
    expect(monitor.report).not.toHaveBeenCalled();
  });

  test('with no connection the address stays in its field', async () => {
    const { monitor } = openApp({ sendCode: noConnection });

    await type('Correo electrónico', profile().email);
    await tap('Enviar código');

    await see(/^Sin conexión/);
    expect(screen.getByLabelText('Correo electrónico')).toHaveDisplayValue(profile().email);
    expect(monitor.report).not.toHaveBeenCalled();
  });

  test('a session that the server has ended leads back to sign-in', async () => {
    const app = await openSignedIn();
    app.server.answer({ refreshSession: refusal('unauthenticated') });

    app.restart();

    expect(await see(/^Su sesión ha terminado/)).toBeOnTheScreen();
  });
});

describe('the home tiles', () => {
  const titles = ['Cirugías', 'Lentes implantadas', 'Inventario', 'Devoluciones', 'Facturas', 'Perfil', 'Contacto'];

  test.each([
    [{ role: 'surgeon' }, titles],
    [{ role: 'manager' }, titles],
    [{ role: 'nurse' }, titles.filter((title) => title !== 'Facturas')],
    [{ role: 'rep' }, ['Inventario', 'Devoluciones', 'Perfil', 'Contacto']],
    [{ role: 'surgeon', modules: ['implants', 'invoices'] }, ['Lentes implantadas', 'Facturas', 'Contacto']],
    [{ role: 'surgeon', modules: [] }, ['Contacto']],
  ])('of %j', async (membership, expected) => {
    await openSignedIn({ getMe: profile(membership) });

    const menu = within(screen.getByLabelText('Menú'));
    expect(titles.filter((title) => menu.queryByText(title))).toEqual(expected);
  });

  test('warn of the coming week, and not of later or cancelled surgeries', async () => {
    const on = (day, fields) => ({ ...surgery, id: day, startsAt: `2027-03-${day}T09:00:00Z`, ...fields });
    const items = [
      on('09'),
      on('10', { readiness: 'ready' }),
      on('11'),
      on('12', { status: 'cancelled' }),
      on('15', { readiness: 'on_its_way' }),
      on('17'),
      on('18'),
    ];
    await openSignedIn({ listSurgeries: { items } });

    expect(await see('1 hoy Próximos 7 días: 2 sin lente, 1 en camino')).toBeOnTheScreen();
  });
});

test('a scan left unconfirmed at another client shows on the home screen', async () => {
  const other = { clientId: '00000000-0000-4000-8000-000000000099', clientName: 'Clínica Lejana' };
  const me = profile();
  me.memberships.push({ ...me.memberships[0], ...other });
  const { cache } = openApp({ getMe: me });
  const work = { id: 'S', lens: { id: 'S', at: now, surgery, input: { code: 'SN11' } } };
  await cache.write(`unsent/${tokens.userId}/${other.clientId}/implant-scan/S`, { order: 1, work });
  await signIn();
  await tap(/Clínica del Ejemplo/);

  await see('Tiene 1 registro sin enviar en Clínica Lejana');
  await tap('Cambiar a Clínica Lejana');

  expect(await see(/^1 escaneo sin confirmar/)).toBeOnTheScreen();
});
