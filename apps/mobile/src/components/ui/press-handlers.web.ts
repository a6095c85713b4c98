import type { KeyboardEvent, MouseEvent } from 'react';

export function pressHandlers(onPress: () => void) {
  return {
    onPress: ({ detail: tapCount }: MouseEvent) => {
      if (tapCount !== 2) onPress();
    },
    // A browser gives Space to buttons alone, and not to a checkbox, switch or tab of our own.
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || event.target instanceof HTMLButtonElement)
        return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
