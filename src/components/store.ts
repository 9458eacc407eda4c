import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { describeError } from '../services/i18n';
import type { AppDispatch, RootState, Thunk } from '../services/store/store';
import { useToast } from './ui/Toast';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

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
