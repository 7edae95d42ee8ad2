import type { Backend, SessionRequest, Tokens } from '@iol/contract';
import { languageOf, type Language } from '@iol/domain';
import { call, exchange, finishSignOut, syncProfile, UNFINISHED_SIGN_OUT_KEY } from './call';
import { restoreReads } from './saved-reads';
import { session, type SavedSession, type Thunk } from './session';
import { unsent, unsentPrefix } from './unsent';

export const SESSION_KEY = 'session';

function restoreWorkOf(userId: string): Thunk {
  return async (dispatch, _, { cache }) => {
    dispatch(unsent.actions.loaded(await cache.read(unsentPrefix(userId))));
    await dispatch(restoreReads(userId));
  };
}

/** Opens the app from what is saved, without waiting for the network. */
export function restoreSession(): Thunk {
  return async (dispatch, _, { cache, backend, locale }) => {
    // A phone's keychain can fail. The app then opens at sign-in, where it would have stayed blank.
    const saved = (await cache.read<SavedSession>(SESSION_KEY).catch(() => undefined))?.[SESSION_KEY];
    if (saved?.me) {
      backend.resumeSession(saved.me.id);
      await dispatch(restoreWorkOf(saved.me.id));
    }
    dispatch(session.actions.restored(saved ?? { language: languageOf(locale.deviceLanguageTag()) }));
    await dispatch(syncProfile());
  };
}

/** `prove` is the call that trades a code or a passkey for tokens. */
export function signIn(prove: (backend: Backend, request: SessionRequest) => Promise<Tokens>): Thunk {
  return async (dispatch, getState, { backend, cache }) => {
    await dispatch(finishSignOut());
    const request = { language: getState().session.language, cookie: backend.cookie };
    await backend.startSession(await dispatch(exchange(() => prove(backend, request))));
    // The cookie is now the new session's, and must not be signed out in the old one's place.
    await cache.erase([UNFINISHED_SIGN_OUT_KEY]);
    const me = await dispatch(call('getMe', {}));
    await dispatch(restoreWorkOf(me.id));
    dispatch(session.actions.profileLoaded({ me, at: new Date().toISOString() }));
    if (getState().session.languageUnsaved) await dispatch(syncProfile());
  };
}

export function signOut(): Thunk {
  return async (dispatch, _, { backend, cache }) => {
    // With no connection a phone still erases its token, and a browser notes that its cookie is yet to be ended.
    await dispatch(call('signOut', {})).catch(() => backend.cookie && cache.write(UNFINISHED_SIGN_OUT_KEY, true));
    dispatch(session.actions.ended({ wasRefused: false }));
  };
}

export function chooseLanguage(language: Language): Thunk {
  return async (dispatch) => {
    dispatch(session.actions.languageChosen(language));
    await dispatch(syncProfile());
  };
}

/** Null goes back to the list of clients. */
export const chooseClient = session.actions.clientChosen;

/** After a write that `useWrite` did not send. */
export const readAgain = session.actions.outdated;
