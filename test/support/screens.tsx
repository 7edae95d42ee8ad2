import { appRoutes, createHttpBackend } from '@iol/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createApp } from '../../app/src/shell/create-app';
import { now, profile, tokens } from '../stand-ins/answers';
import { standInPhone } from '../stand-ins/phone';
import { scriptedBackend } from '../stand-ins/scripted-backend';

// React takes a stack trace for each element that it makes, and Jest would have each be 100 calls long.
Error.stackTraceLimit = 10;

beforeEach(() => jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] }));

export const see = (text) => screen.findByText(text);
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** The whole app with its real store, on a stand-in phone, against a server that says what `script` says. */
export function openApp(script = {}, device = {}) {
  const server = scriptedBackend({
    sendCode: {},
    verifyCode: tokens,
    refreshSession: tokens,
    getMe: profile(),
    ...script,
  });
  const phone = standInPhone(device);
  globalThis.fetch = server.fetch;

  function start() {
    const App = createApp({ ...phone.ports, backend: createHttpBackend({ routes: appRoutes, serverUrl: server.url }) });
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <App />
      </SafeAreaInsetsContext>,
    );
  }
  start();

  return {
    ...phone.ports,
    server,
    show: (unit) => act(async () => phone.show(unit.code)),
    setConnected: (connected) => act(async () => phone.setConnected((server.isReachable = connected))),
    restart() {
      screen.unmount();
      start();
    },
  };
}

export async function signIn() {
  await type('Correo electrónico', profile().email);
  await tap('Enviar código');
  await type('Código de acceso', '12345678');
  await tap('Entrar');
}

export async function openSignedIn(script, device) {
  const app = openApp(script, device);
  await signIn();
  await screen.findByLabelText('Menú');
  return app;
}
