import { screen } from '@testing-library/react-native';
import { surgery } from '../../../test/stand-ins/answers';
import { openApp, openSignedIn, see, signIn, tap } from '../../../test/support/screens';

test('a screen that crashes is reported, and opens on trying again', async () => {
  const reactsLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { scanner, monitor } = await openSignedIn({ listSurgeries: { items: [surgery] }, getSurgery: surgery });
  const { Camera } = scanner;
  const fault = new Error('The camera is gone');
  scanner.Camera = () => {
    throw fault;
  };

  await tap('Escanear lente');
  await see('No se ha podido mostrar esta pantalla');
  expect(monitor.report.mock.calls).toEqual([[fault, 'crash']]);
  expect(screen.getByRole('button', { name: 'Volver' })).toBeOnTheScreen();

  scanner.Camera = Camera;
  await tap('Reintentar');
  await see('Escanee el código de la lente');
  reactsLog.mockRestore();
});

test('a surprise behind a button is shown, and reported once as handled', async () => {
  const { cache, monitor } = openApp();
  await see('Enviar código');
  const fault = new Error('The storage is corrupt');
  cache.read = () => Promise.reject(fault);

  await signIn();

  await see('Algo ha fallado. Inténtelo de nuevo.');
  expect(monitor.report.mock.calls).toEqual([[fault, 'handled']]);
});
