import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_DATA, type WithholdingCalc } from '../persistence/records';
import { profiles } from './profiles';

export const withholdings = createSlice({
  name: 'withholdings',
  initialState: NO_DATA.withholdings,
  reducers: {
    added: (state, { payload }: PayloadAction<WithholdingCalc>) => [...state, payload],
  },
  extraReducers: (builder) =>
    builder.addCase(profiles.actions.removed, (state, { payload }) =>
      state.filter(({ profileId }) => profileId !== payload),
    ),
});
