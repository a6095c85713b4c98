import { useRef, useState } from 'react';

export type Action = () => unknown;

/** Runs an action, and ignores further taps until its promise, if it returns one, has settled. */
export function useSingleFlight(action: Action) {
  // A second tap can arrive before the next render.
  const inFlight = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run() {
    if (inFlight.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    inFlight.current = true;
    setIsRunning(true);
    void result.finally(() => {
      inFlight.current = false;
      setIsRunning(false);
    });
  }

  return { run, isRunning };
}
