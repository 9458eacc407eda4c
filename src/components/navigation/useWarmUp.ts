import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { IDLE_MS } from '../../config/app';
import { writeDocument } from '../../services/persistence/document';
import { selectPrefilledPayments } from '../../services/store/results';
import { selectActiveProfile } from '../../services/store/selectors';
import type { RootState } from '../../services/store/store';
import { warmUpMarkdown } from '../ui/Markdown';

/** Each keeps its result for the tap that will need it. */
const TASKS: ((state: RootState) => unknown)[] = [
  (state) => writeDocument(state.userData.data),
  (state) => {
    const profile = selectActiveProfile(state);
    return profile && selectPrefilledPayments(state, profile);
  },
  () => warmUpMarkdown(),
];

/** Does, while the user reads the first screen, the work that would slow a first save, withholding or article. */
export function useWarmUp(): void {
  const store = useStore<RootState>();
  useEffect(() => {
    const timers = TASKS.map((task, index) =>
      setTimeout(() => task(store.getState()), IDLE_MS * (index + 1)),
    );
    return () => timers.forEach(clearTimeout);
  }, [store]);
}
