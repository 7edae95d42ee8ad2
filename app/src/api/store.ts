import { appRoutes, type Route } from '@iol/contract';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Ports } from '../ports';
import { reads, type ReadKey } from './reads';
import { reportSurprise } from './report-surprise';
import { eraseReads, readsPrefix, type SavedRead } from './saved-reads';
import { session, type SavedSession } from './session';
import { SESSION_KEY } from './session-actions';
import { unsent } from './unsent';

const reducer = combineSlices(session, unsent, reads);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Ports, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

function persistence({ cache, backend, monitor }: Ports): Middleware {
  const { startListening, middleware } = createListenerMiddleware<AppState>({
    onError: (error) => reportSurprise(monitor, error),
  });
  const { profileLoaded, clientChosen, languageChosen, languageSaved, ended } = session.actions;

  startListening({
    matcher: isAnyOf(profileLoaded, clientChosen, languageChosen, languageSaved, ended),
    effect(_, store) {
      const { me, clientId, language, languageUnsaved, syncedAt } = store.getState().session;
      return cache.write(SESSION_KEY, { me, clientId, language, languageUnsaved, syncedAt } satisfies SavedSession);
    },
  });

  startListening({
    matcher: isAnyOf(reads.endpoints.read.matchFulfilled, reads.endpoints.pages.matchFulfilled),
    async effect(action, store) {
      const { meta, payload } = action as unknown as {
        meta: { arg: { endpointName: string; originalArgs: ReadKey; queryCacheKey: string } };
        payload: unknown;
      };
      const { endpointName, originalArgs: arg, queryCacheKey } = meta.arg;
      // A read by POST is a search or a scan, which is of no use later, unless it asks for the whole list.
      const isGet = (appRoutes as Record<string, Route>)[arg.name]?.method === 'GET';
      const isSearch = !isGet && Object.values(arg.input).some(Boolean);
      // Copying a large answer can wait until the screen has it.
      await store.delay(0);
      if (isSearch || arg.userId !== store.getState().session.me?.id) return;
      const saved: SavedRead = { endpointName, arg, value: payload, savedAt: Date.now() };
      await cache.write(readsPrefix(arg.userId) + queryCacheKey, saved);
    },
  });

  startListening({
    actionCreator: ended,
    async effect(_, store) {
      const { me } = store.getOriginalState().session;
      store.dispatch(reads.util.resetApiState());
      await Promise.all([backend.forgetSession(), me && eraseReads(cache, me.id)]);
    },
  });
  return middleware;
}

export function createStore(ports: Ports): AppStore {
  // The development checks walk the whole cache on every action.
  const options = { thunk: { extraArgument: ports }, immutableCheck: false, serializableCheck: false };
  return configureStore({
    reducer,
    middleware: (defaults) => defaults(options).concat(persistence(ports), reads.middleware),
  });
}
