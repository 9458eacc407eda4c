import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_DATA, type Profile } from '../persistence/records';

export const profiles = createSlice({
  name: 'profiles',
  initialState: NO_DATA.profiles,
  reducers: {
    saved(state, { payload }: PayloadAction<Profile>) {
      const index = state.findIndex(({ id }) => id === payload.id);
      state[index < 0 ? state.length : index] = payload;
    },
    /** The other slices drop what belonged to the profile. */
    removed: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
});
