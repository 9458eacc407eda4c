import { combineReducers, createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { readDocument, writeDocument } from '../persistence/document';
import { NO_DATA, type UserData } from '../persistence/records';
import { readStored, writeStored } from '../persistence/storage';
import { asProblem, Problem, type ProblemCode, type ProblemDetails } from '../problem';
import { entries } from './entries';
import { profiles } from './profiles';
import { scenarios } from './scenarios';
import { settings } from './settings';
import type { Thunk } from './store';
import { withholdings } from './withholdings';

const applyAction = combineReducers({
  profiles: profiles.reducer,
  entries: entries.reducer,
  withholdings: withholdings.reducer,
  scenarios: scenarios.reducer,
  settings: settings.reducer,
});

export type LoadFailure = { code: ProblemCode; details: ProblemDetails; raw: string | null };
type State = { status: 'loading' | 'ready' | 'failed'; data: UserData; failure: LoadFailure | null };

const stored = createAction<UserData>('userData/stored');
const loadFailed = createAction<LoadFailure>('userData/loadFailed');

/** The store shows only what storage holds: the slices' actions reach it through `commit`, once written. */
export const userData: Reducer<State> = (
  state = { status: 'loading', data: NO_DATA, failure: null },
  action,
) => {
  if (stored.match(action)) return { status: 'ready', data: action.payload, failure: null };
  if (loadFailed.match(action)) return { status: 'failed', data: NO_DATA, failure: action.payload };
  return state;
};

/** Resolves to whether it loaded. Data that cannot be read is reported and left untouched. */
export const loadUserData = (): Thunk<boolean> => async (dispatch) => {
  let raw: string | null = null;
  let data: UserData;
  try {
    raw = await readStored('document');
    data = raw === null ? NO_DATA : readDocument(raw);
  } catch (error) {
    const { code, details } = asProblem(error);
    dispatch(loadFailed({ code, details, raw }));
    return false;
  }
  dispatch(stored(data));
  return true;
};

/** Writes the document whole, after any write before it. A failure rejects and changes nothing. */
const write =
  (next: (state: State) => UserData): Thunk =>
  (dispatch, getState, queue) => {
    const done = queue.last.then(async () => {
      const data = next(getState().userData);
      await writeStored('document', writeDocument(data));
      dispatch(stored(data));
    });
    queue.last = done.catch(() => undefined);
    return done;
  };

/** Changes the user's data in one write. Refused before a good load. */
export const update = (change: (data: UserData) => UserData): Thunk =>
  write(({ status, data }) => {
    if (status !== 'ready') throw new Problem('readFailed');
    return change(data);
  });

export const applyActions = (data: UserData, ...actions: UnknownAction[]): UserData =>
  actions.reduce(applyAction, data);

/** Applies slice actions in one write. */
export const commit = (...actions: UnknownAction[]): Thunk =>
  update((data) => applyActions(data, ...actions));

/** Overwrites whatever is stored, readable or not. Only on the user's explicit word. */
export const replaceUnreadableData = (data: UserData): Thunk => write(() => data);
