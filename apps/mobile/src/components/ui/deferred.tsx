import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children just after the rest of the screen, so that they never hold it up. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
