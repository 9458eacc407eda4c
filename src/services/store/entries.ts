import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { monthOf, type Day } from '../payroll/dates';
import { toTimesheet } from '../payroll/timesheet';
import { NO_DATA, type Entry, type UserData } from '../persistence/records';
import { profiles } from './profiles';

type State = Draft<UserData['entries']>;

function add(state: State, profileId: string, added: Entry[]): void {
  const timesheet = (state[profileId] ??= {});
  for (const [month, fresh] of Object.entries(toTimesheet(added))) {
    timesheet[month] = [...(timesheet[month] ?? []), ...fresh];
  }
}

function remove(state: State, profileId: string, { id, date }: Entry): void {
  const timesheet = state[profileId];
  const month = monthOf(date);
  if (!timesheet?.[month]) return;
  const rest = (original(timesheet[month]) ?? []).filter((entry) => entry.id !== id);
  if (rest.length > 0) timesheet[month] = rest;
  else delete timesheet[month];
}

export const entries = createSlice({
  name: 'entries',
  initialState: NO_DATA.entries,
  reducers: {
    added(state, { payload }: PayloadAction<{ profileId: string; entries: Entry[] }>) {
      add(state, payload.profileId, payload.entries);
    },
    /** Adds the entry, or replaces the one that has its id and was dated `wasOn`. */
    saved(state, { payload }: PayloadAction<{ profileId: string; entry: Entry; wasOn: Day | undefined }>) {
      if (payload.wasOn) remove(state, payload.profileId, { ...payload.entry, date: payload.wasOn });
      add(state, payload.profileId, [payload.entry]);
    },
    removed(state, { payload }: PayloadAction<{ profileId: string; entry: Entry }>) {
      remove(state, payload.profileId, payload.entry);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(profiles.actions.removed, (state, { payload }) => {
      delete state[payload];
    }),
});
