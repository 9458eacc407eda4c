import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { YearFigures } from '../payroll/model';
import { NO_DATA } from '../persistence/records';
import { profiles } from './profiles';

export const settings = createSlice({
  name: 'settings',
  initialState: NO_DATA.settings,
  reducers: {
    profileChosen(state, { payload }: PayloadAction<string>) {
      state.activeProfileId = payload;
    },
    yearChosen(state, { payload }: PayloadAction<number | null>) {
      state.parameterYear = payload;
    },
    figuresTyped(state, { payload }: PayloadAction<YearFigures>) {
      state.typedYears = [...state.typedYears.filter(({ year }) => year !== payload.year), payload];
    },
    figuresRemoved(state, { payload }: PayloadAction<number>) {
      state.typedYears = state.typedYears.filter(({ year }) => year !== payload);
      if (state.parameterYear === payload) state.parameterYear = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(profiles.actions.removed, (state, { payload }) => {
      if (state.activeProfileId === payload) state.activeProfileId = null;
    }),
});
