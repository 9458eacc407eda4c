import { useCallback, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { describeError } from '../services/i18n';
import type { AppDispatch, RootState, Thunk } from '../services/store/store';
import { useToast } from './ui/Toast';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** A value as it was when the screen opened, for a form that must not change under the user or while it closes. */
export function useInitial<T>(select: (state: RootState) => T): T {
  const store = useStore<RootState>();
  return useState(() => select(store.getState()))[0];
}

/** Dispatches an operation that has no form to show its failure in, so a toast does. Resolves to whether it worked. */
export function useAttempt(): (operation: Thunk) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return useCallback(
    async (operation) => {
      try {
        await dispatch(operation);
        return true;
      } catch (error) {
        toast(describeError(error), { isError: true });
        return false;
      }
    },
    [dispatch, toast],
  );
}
