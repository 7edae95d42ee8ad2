import { screen } from '@testing-library/react-native';
import {
  catalogue,
  confirmed,
  differs,
  injector,
  lens,
  now,
  profile,
  surgery,
  verdict,
  weakerLens,
} from '../../../../test/stand-ins/answers';
import { noConnection, refusal, silence } from '../../../../test/stand-ins/scripted-backend';
import { openSignedIn, pass, see, tap, type } from '../../../../test/support/screens';

const answering =
  (...verdicts) =>
  ({ code }) =>
    verdicts.find(({ item }) => code === item.code || code === item.serial);
const confirmButton = () => screen.getByRole('button', { name: 'Confirmar implante' });
const signalsOf = ({ haptics }) => haptics.signal.mock.calls.flat();

async function openScan(script = {}, device = {}) {
  const usual = {
    listSurgeries: { items: [surgery] },
    getSurgery: surgery,
    listCatalogue: catalogue,
    checkScan: answering(verdict(lens), verdict(injector), verdict(weakerLens, differs)),
    confirmImplant: confirmed,
  };
  const app = await openSignedIn({ ...usual, ...script }, device);
  await tap('Escanear lente');
  await see('Escribir serie');
  return app;
}

async function scanBoth(app) {
  await app.show(lens);
  await app.show(injector);
  await see('Inyector compatible');
}

async function typeSerial({ serial }) {
  await tap('Escribir serie');
  await type('Número de serie', serial);
  await tap('Comprobar');
  await see(new RegExp(serial));
}

describe('with a connection', () => {
  test.each([
    ['green', {}, 'Lente correcta'],
    ['amber', { warnings: ['backup'] }, 'Es la lente de reserva'],
    ['red', { reason: 'already_used' }, 'Ya implantada o devuelta'],
  ])('a %s verdict is shown, felt and noted', async (colour, fields, headline) => {
    const app = await openScan({ checkScan: verdict(lens, fields) });

    await app.show(lens);

    await see(headline);
    expect(signalsOf(app)).toEqual([colour]);
    expect(app.monitor.noteScan.mock.calls).toEqual([
      [{ kind: 'lens', verdict: colour, reason: fields.reason ?? null }],
    ]);
  });

  test('confirming waits for the injector, and leaves nothing unconfirmed', async () => {
    const app = await openScan();
    await app.show(lens);
    await see('Lente correcta');
    expect(confirmButton()).toBeDisabled();

    await app.show(injector);
    await see('Inyector compatible');
    await tap('Confirmar implante');
    await tap('Hecho');

    await screen.findByLabelText('Menú');
    expect(screen.queryByText(/sin confirmar/)).toBeNull();
  });

  test('a slow green is not felt once the hand holds another lens', async () => {
    const slowly = (input) =>
      new Promise((resolve) => setTimeout(resolve, 500, answering(verdict(lens), verdict(weakerLens, differs))(input)));
    const app = await openScan({ checkScan: slowly });

    await app.show(lens);
    await app.show(weakerLens);
    await pass(2000);

    await see('El tipo de lente difiere del pedido');
    expect(signalsOf(app)).toEqual(['red']);
  });

  test('a checked lens that is left unconfirmed waits on the home screen, and is checked afresh', async () => {
    const app = await openScan();
    await scanBoth(app);

    await tap('Volver');
    app.server.answer({ checkScan: answering(verdict(lens, { reason: 'already_used' }), verdict(injector)) });
    await tap(/Serie SN11/);

    await see('Ya implantada o devuelta');
    expect(screen.queryByText('Lente correcta')).toBeNull();
  });

  test('a denied camera is explained, with the settings button and typed entry', async () => {
    const app = await openScan({}, { camera: { kind: 'denied' } });

    await see(/^La necesitamos solo para leer el código/);
    await tap('Abrir ajustes');
    await typeSerial(lens);

    expect(app.scanner.openSettings).toHaveBeenCalledTimes(1);
    expect(app.server.requestsTo('checkScan')).toMatchObject([{ input: { code: lens.serial, typed: true } }]);
  });
});

describe('a confirmation with no answer', () => {
  test('gives up after ten seconds, and is repeated only by "Try again"', async () => {
    const app = await openScan({ confirmImplant: silence });
    await scanBoth(app);

    await tap('Confirmar implante');
    await pass(9900);
    expect(confirmButton()).toBeBusy();
    await pass(200);
    expect(screen.getByText(/^El servidor no responde/)).toBeOnTheScreen();
    await pass(60_000);
    expect(app.server.requestsTo('confirmImplant')).toHaveLength(1);

    app.server.answer({ confirmImplant: confirmed });
    await tap('Reintentar');
    await see('Hecho');
    const [first, ...repeats] = app.server.requestsTo('confirmImplant');
    expect(repeats).toEqual([first]);
  });

  test('survives the app being closed while it waits', async () => {
    const app = await openScan({ confirmImplant: silence });
    await scanBoth(app);
    await tap('Confirmar implante');
    await pass(1000);

    app.restart();
    app.server.answer({ confirmImplant: confirmed });
    await tap(/Confirmación sin respuesta/);
    await tap('Reintentar');

    await see('Hecho');
    const [first, ...repeats] = app.server.requestsTo('confirmImplant');
    expect(repeats).toEqual([first]);
  });
});

describe('with no connection', () => {
  test('the green goes when the next scan gets no answer', async () => {
    const app = await openScan();
    await app.show(lens);
    await see('Lente correcta');

    app.server.answer({ checkScan: noConnection });
    await app.show(weakerLens);

    await see('Se necesita conexión para validar');
    expect(screen.queryByText('Lente correcta')).toBeNull();
    expect(signalsOf(app)).toEqual(['green', 'red']);
  });

  test("a second lens typed in the injector's turn gets its own verdict, and the first stays kept", async () => {
    const app = await openScan();
    await app.setConnected(false);
    await typeSerial(lens);
    await typeSerial(weakerLens);

    await app.setConnected(true);

    await see('El tipo de lente difiere del pedido');
    expect(screen.getByRole('button', { name: /SN11/ })).toBeOnTheScreen();
    expect(signalsOf(app)).toEqual(['amber', 'amber', 'red']);
  });

  test('the confirmation carries the time of the scan, and is never sent unasked', async () => {
    const app = await openScan();
    await app.setConnected(false);
    await app.show(lens);
    await app.show(injector);
    jest.setSystemTime(Date.now() + 3_600_000);

    await app.setConnected(true);
    await see('Inyector compatible');
    expect(app.server.requestsTo('confirmImplant')).toEqual([]);
    await tap('Confirmar implante');

    await see('Hecho');
    expect(app.server.requestsTo('confirmImplant')[0].input.scannedAt.slice(0, 16)).toBe(now.slice(0, 16));
  });

  test('a scan that the phone cannot store says so', async () => {
    const app = await openScan();
    await app.setConnected(false);
    app.cache.write = () => Promise.reject(new Error('No space left'));

    await app.show(lens);

    expect(await see(/^No se ha podido guardar el escaneo/)).toBeOnTheScreen();
  });
});

describe('when the usual path fails', () => {
  async function report(app) {
    await type('¿Qué ha pasado?', 'Ya estaba en el ojo');
    await tap('Notificar implante');
    return app.server.requestsTo('reportImplant')[0].input;
  }

  test('a queued scan moves to the surgery that it was for, and is checked against that one', async () => {
    const right = { ...surgery, id: surgery.id.replace(/20$/, '22'), patientRef: 'P-2042' };
    const app = await openSignedIn({ listSurgeries: { items: [surgery, right] }, listCatalogue: catalogue });
    await app.setConnected(false);
    await tap(/P-2041/);
    await see('Escribir serie');
    await app.show(lens);

    await tap('Este escaneo es de otra cirugía');
    await tap(/P-2042/);
    app.server.answer({ getSurgery: right, checkScan: verdict(lens, { surgery: right }) });
    await app.setConnected(true);

    await see('Lente correcta');
    expect(app.server.requestsTo('checkScan')).toMatchObject([{ input: { code: lens.code, surgeryId: right.id } }]);
  });

  test('a lens whose injector cannot be scanned is reported', async () => {
    const app = await openScan({ reportImplant: silence });
    await app.show(lens);

    await tap('Implantada sin escanear el inyector');

    expect(await report(app)).toMatchObject({ lens: { code: lens.code } });
  });

  test('a refused lens is reported with its injector', async () => {
    const identifyScan = { reason: null, item: injector, candidates: [] };
    const app = await openScan({
      checkScan: verdict(lens, { reason: 'expired' }),
      identifyScan,
      reportImplant: silence,
    });
    await app.show(lens);
    await tap('Ya está implantada: notificar');

    await tap('Añadir el inyector usado');
    await app.show(injector);

    await see('Inyector Uno');
    expect(await report(app)).toMatchObject({ lens: { code: lens.code }, injector: { code: injector.code } });
  });

  test('a change of eye behind a verdict is named', async () => {
    const app = await openScan({ checkScan: verdict(lens, { surgery: { ...surgery, eye: 'OS' } }) });

    await app.show(lens);

    expect(await see(/^La cirugía ha cambiado/)).toBeOnTheScreen();
  });
});

test('a green on screen turns red by itself when a colleague changes the plan', async () => {
  let change = {};
  const app = await openScan({ checkScan: () => verdict(lens, change) });
  await app.show(lens);
  await pass(5000);
  await see('Lente correcta');

  change = differs;
  await pass(5000);

  await see('El tipo de lente difiere del pedido');
  expect(screen.queryByText('Lente correcta')).toBeNull();
  expect(signalsOf(app)).toEqual(['green', 'red']);
});

describe('with a change of lens in the outbox', () => {
  const id = surgery.id.replace(/20$/, '40');
  const key = `unsent/${profile().id}/${profile().memberships[0].clientId}/draft/${id}`;
  const orderOf = ({ product }) => {
    const input = { surgeryId: surgery.id, productId: product.id, planRole: 'primary', qty: 1 };
    return { order: 1, work: { kind: 'order', id, edition: product.id, product, input } };
  };

  async function openOffline() {
    const app = await openSignedIn({
      listSurgeries: { items: [surgery] },
      listCatalogue: catalogue,
      requestLens: { id },
    });
    await see('Escanear lente');
    await app.setConnected(false);
    await app.cache.write(key, orderOf(weakerLens));
    await pass(0);
    app.restart();
    await see('Escanear lente');
    return app;
  }

  test('the lens that it replaces is red', async () => {
    const app = await openOffline();
    await tap('Escanear lente');
    await see('Escribir serie');

    await app.show(lens);

    expect(await see('El tipo de lente difiere del pedido')).toBeOnTheScreen();
  });

  test('once it is refused, the lens that the server still plans is amber', async () => {
    const app = await openOffline();
    app.server.answer({ requestLens: refusal('surgery_changed'), getSurgery: surgery, checkScan: verdict(lens) });
    await app.setConnected(true);
    await see('Rechazado');
    await tap('Escanear lente');
    await see('Escribir serie');

    await app.show(lens);

    await see('Hay un cambio de lente sin enviar');
    expect(signalsOf(app)).toEqual(['amber']);
  });

  test.each([
    ['corrected', (cache) => cache.write(key, orderOf(lens)), [lens.product.id]],
    ['discarded', (cache) => cache.erase([key]), []],
  ])('one that another tab has %s is not sent as it was', async (_, change, ordered) => {
    const app = await openOffline();
    await change(app.cache);

    await app.setConnected(true);
    await pass(1000);

    expect([...new Set(app.server.requestsTo('requestLens').map(({ input }) => input.productId))]).toEqual(ordered);
  });
});
