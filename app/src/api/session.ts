import type { Me } from '@iol/contract';
import type { Language } from '@iol/domain';
import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Ports } from '../ports';

/** What survives a restart. Tokens are the backend's, and never enter the store. */
export interface SavedSession {
  me: Me | null;
  /** When `me` was last read from the server. */
  syncedAt?: string;
  clientId: string | null;
  language: Language;
  /** The user chose the language here, and the profile does not have it yet. */
  languageUnsaved: boolean;
}

export interface Session extends SavedSession {
  isRestored: boolean;
  isOnline: boolean;
  /** Rises after each write, reconnection and return to the app. Screens then read again. */
  revision: number;
  /** The server ended the last session, rather than the user. */
  wasRefused: boolean;
}

export type Thunk<Result = void> = ThunkAction<Promise<Result>, { session: Session }, Ports, UnknownAction>;

const initialState: Session = {
  me: null,
  clientId: null,
  language: 'es',
  languageUnsaved: false,
  isRestored: false,
  isOnline: true,
  revision: 0,
  wasRefused: false,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restored: (state, { payload }: PayloadAction<Partial<SavedSession>>) => ({
      ...state,
      ...payload,
      isRestored: true,
    }),
    profileLoaded(state, { payload: { me, at } }: PayloadAction<{ me: Me; at: string }>) {
      const clientIds = me.memberships.map(({ clientId }) => clientId);
      state.me = me;
      state.syncedAt = at;
      if (!state.languageUnsaved) state.language = me.locale ?? state.language;
      if (!clientIds.some((id) => id === state.clientId))
        state.clientId = clientIds.length === 1 ? (clientIds[0] ?? null) : null;
    },
    clientChosen: (state, { payload }: PayloadAction<string | null>) => ({ ...state, clientId: payload }),
    languageChosen: (state, { payload }: PayloadAction<Language>) => ({
      ...state,
      language: payload,
      languageUnsaved: true,
    }),
    languageSaved: (state, { payload }: PayloadAction<Language>) => ({
      ...state,
      languageUnsaved: payload !== state.language,
    }),
    connectionChanged: (state, { payload }: PayloadAction<boolean>) => ({
      ...state,
      isOnline: payload,
      revision: state.revision + Number(payload),
    }),
    outdated: (state) => ({ ...state, revision: state.revision + 1 }),
    ended: (state, { payload }: PayloadAction<{ wasRefused: boolean }>) => ({
      ...state,
      ...payload,
      me: null,
      clientId: null,
    }),
  },
});
