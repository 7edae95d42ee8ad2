import { routes } from '@iol/contract';
import { languageOf } from '@iol/domain';
import { callerWith } from './caller';
import { signIn } from './gestures';
import { takeSignInCode } from './mail';

/** Opens the path in a browser that has never been there, and signs in. */
export async function firstVisitTo(page, path, { server, user }) {
  await page.goto(path);
  await signIn(page, server, user);
  await page.getByLabel(/Código de acc?ess?o/).waitFor({ state: 'detached' });
}

// These run in the page, before its own scripts.
const rememberIn = {
  app: (me) => {
    const clientId = me.memberships.length === 1 ? me.memberships[0].clientId : null;
    indexedDB.open('iol').onupgradeneeded = ({ target }) =>
      target.result.createObjectStore('cache').put({ me, clientId, language: me.locale }, 'session');
  },
  backoffice: (me) => {
    localStorage['backoffice.user'] = JSON.stringify(me.id);
    localStorage['backoffice.language'] = JSON.stringify(me.locale);
  },
};

/** Opens the path as one who signed in on an earlier visit. The session is real, but its screens are not walked. */
export async function returnTo(page, path, { server, user: { email }, locale }) {
  const cookie = path.startsWith('/admin') ? 'backoffice' : 'app';
  const visitor = callerWith(server);
  await visitor.call('sendCode', { email });
  const data = { email, code: await takeSignInCode(server, email), cookie, language: languageOf(locale) };
  const answer = await page.request.post(`/api${routes.verifyCode.path}`, { data, failOnStatusCode: true });
  const me = await callerWith(server, (await answer.json()).accessToken).call('getMe');

  const remembering = await page.addInitScript(rememberIn[cookie], me);
  await Promise.all([page.waitForResponse(`/api${routes.getMe.path}`), page.goto(path)]);
  await remembering.dispose();
}
