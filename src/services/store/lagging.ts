import type { Store } from '@reduxjs/toolkit';
import { IDLE_MS } from '../../config/app';

/** A view of a store whose subscribers can be told of changes a moment late. Reading it is never stale. */
export function lagging(store: Store): { store: Store; setLagging: (isLagging: boolean) => void } {
  const waiting = new Set<() => void>();
  let isLagging = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    clearTimeout(timer);
    const listeners = [...waiting];
    waiting.clear();
    for (const listener of listeners) listener();
  }

  const subscribe: Store['subscribe'] = (listener) => {
    const unsubscribe = store.subscribe(() => {
      if (!isLagging) return listener();
      waiting.add(listener);
      clearTimeout(timer);
      timer = setTimeout(catchUp, IDLE_MS);
    });
    return () => {
      unsubscribe();
      waiting.delete(listener);
      if (waiting.size === 0) clearTimeout(timer);
    };
  };

  function setLagging(next: boolean): void {
    isLagging = next;
    if (!next) catchUp();
  }

  return { store: { ...store, subscribe }, setLagging };
}
