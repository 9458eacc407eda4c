import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_DATA, type Scenario } from '../persistence/records';
import { profiles } from './profiles';

export const scenarios = createSlice({
  name: 'scenarios',
  initialState: NO_DATA.scenarios,
  reducers: {
    added: (state, { payload }: PayloadAction<Scenario>) => [...state, payload],
    renamed(state, { payload }: PayloadAction<{ id: string; name: string }>) {
      const scenario = state.find(({ id }) => id === payload.id);
      if (scenario) scenario.name = payload.name;
    },
    removed: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder.addCase(profiles.actions.removed, (state, { payload }) =>
      state.filter(({ profileId }) => profileId !== payload),
    ),
});
