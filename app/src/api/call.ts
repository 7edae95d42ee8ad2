import {
  failureOf,
  isUnreachable,
  type Backend,
  type CallOptions,
  type FailureCode,
  type Input,
  type Output,
  type RouteName,
} from '@iol/contract';
import { reportSurprise } from './report-surprise';
import { session, type Thunk } from './session';

const rightsHaveChanged: FailureCode[] = ['not_a_member', 'module_disabled', 'no_access'];

/** Every exchange with the server passes here, so that what it tells of the connection and the session is heard. */
export function exchange<Result>(run: (backend: Backend, options: CallOptions) => Promise<Result>): Thunk<Result> {
  return async (dispatch, getState, { backend, monitor }) => {
    const { me, clientId, language } = getState().session;
    const noteConnection = (isOnline: boolean): void => {
      if (getState().session.isOnline !== isOnline) dispatch(session.actions.connectionChanged(isOnline));
    };
    try {
      const result = await run(backend, { clientId: clientId ?? undefined, language });
      noteConnection(true);
      return result;
    } catch (error) {
      reportSurprise(monitor, error);
      const failure = failureOf(error);
      noteConnection(!isUnreachable(failure));
      const isSameUser = me && me.id === getState().session.me?.id;
      if (isSameUser && failure.code === 'unauthenticated') dispatch(session.actions.ended({ wasRefused: true }));
      if (isSameUser && rightsHaveChanged.includes(failure.code)) void dispatch(syncProfile());
      throw error;
    }
  };
}

export function call<Name extends RouteName>(name: Name, input: Input<Name>, extra?: CallOptions): Thunk<Output<Name>> {
  return exchange((backend, options) => backend.call(name, input, { ...options, ...extra }));
}

export const UNFINISHED_SIGN_OUT_KEY = 'unfinished-sign-out';

/** A page cannot erase its HttpOnly cookie, so a sign-out made offline is owed to the server until it answers. */
export function finishSignOut(): Thunk {
  return async (dispatch, _, { cache, backend: { cookie } }) => {
    if (!cookie || !(await cache.read(UNFINISHED_SIGN_OUT_KEY))[UNFINISHED_SIGN_OUT_KEY]) return;
    await dispatch(call('signOutBrowser', { cookie })).then(
      () => cache.erase([UNFINISHED_SIGN_OUT_KEY]),
      () => undefined,
    );
  };
}

/** Tells the server of a language chosen or a sign-out made here, then reads the profile and memberships again. */
export function syncProfile(): Thunk {
  return async (dispatch, getState) => {
    const { me, language, languageUnsaved } = getState().session;
    if (!me) return dispatch(finishSignOut());
    try {
      if (languageUnsaved) await dispatch(call('updateMe', { locale: language }));
      const profile = await dispatch(call('getMe', {}));
      const now = getState().session;
      if (now.me?.id !== profile.id || now.language !== language) return;
      dispatch(session.actions.profileLoaded({ me: profile, at: new Date().toISOString() }));
      if (languageUnsaved) dispatch(session.actions.languageSaved(language));
    } catch {
      // Out of reach, the saved profile serves until its session would have ended.
      if (Date.parse(me.sessionEndsAt) < Date.now()) dispatch(session.actions.ended({ wasRefused: true }));
    }
  };
}
