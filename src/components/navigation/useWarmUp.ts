import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { writeDocument } from '../../services/persistence/document';
import type { RootState } from '../../services/store/store';
import { warmUpMarkdown } from '../ui/Markdown';

/** Long enough for the first screen and the other tabs to be drawn. */
const PAUSE_MS = 400;

/** Does, while the user reads the first screen, the one-time work that would slow a first save or article. */
export function useWarmUp(): void {
  const store = useStore<RootState>();
  useEffect(() => {
    const tasks = [() => writeDocument(store.getState().userData.data), () => warmUpMarkdown()];
    const timers = tasks.map((task, index) => setTimeout(task, PAUSE_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, [store]);
}
