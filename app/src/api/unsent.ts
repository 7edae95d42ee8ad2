import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { session } from './session';

export type UnsentKind = 'draft' | 'implant-scan' | 'count-scans' | 'pile';

export interface UnsentRecord {
  order: number;
  work: { id: string };
}

export const unsentPrefix = (userId: string): string => `unsent/${userId}/`;

/** Work that the server does not have yet, by its key in the cache. One key each, so two tabs cannot overwrite each other. */
export const unsent = createSlice({
  name: 'unsent',
  initialState: (): Record<string, UnsentRecord> => ({}),
  reducers: {
    loaded: (_, { payload }: PayloadAction<Record<string, UnsentRecord>>) => payload,
    kept(state, { payload: [key, record] }: PayloadAction<[string, UnsentRecord]>) {
      state[key] = record;
    },
    dropped(state, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) delete state[key];
    },
  },
  extraReducers: (builder) => builder.addCase(session.actions.ended, () => ({})),
});
