import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changeAdConsent, gatherAdConsent, type AdPermission } from '../ads';
import { today } from '../clock';
import type { Day, Month } from '../payroll/dates';
import { Problem } from '../problem';
import type { Thunk } from './store';

type State = {
  today: Day;
  /** The month on the Overtime tab; null follows today. */
  overtimeMonth: Month | null;
  ads: AdPermission | null;
};

/** What lasts only while the app is open. */
export const session = createSlice({
  name: 'session',
  initialState: (): State => ({ today: today(), overtimeMonth: null, ads: null }),
  reducers: {
    dayChecked(state, { payload }: PayloadAction<Day>) {
      state.today = payload;
    },
    overtimeMonthChosen(state, { payload }: PayloadAction<Month | null>) {
      state.overtimeMonth = payload;
    },
    adsPermitted(state, { payload }: PayloadAction<AdPermission | null>) {
      state.ads = payload;
    },
  },
});

/** A failure only means no ads. */
export const startAds = (): Thunk => async (dispatch) => {
  dispatch(session.actions.adsPermitted(await gatherAdConsent().catch(() => null)));
};

export const showAdPrivacyOptions = (): Thunk => async (dispatch) => {
  try {
    dispatch(session.actions.adsPermitted(await changeAdConsent()));
  } catch {
    throw new Problem('adOptionsFailed');
  }
};
