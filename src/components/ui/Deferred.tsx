import { useDeferredValue, type ReactNode } from 'react';

type Props = {
  children: ReactNode;
  /** It is needed on screen at once after all. */
  now?: boolean;
};

/** Draws the lower part of a screen just after its first frame, in slices that a tap can interrupt. */
export function Deferred({ children, now }: Props): ReactNode {
  const isDue = useDeferredValue(true, false);
  return isDue || now ? children : null;
}
