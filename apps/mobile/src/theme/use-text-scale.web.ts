import { useState } from 'react';

const DEFAULT_TEXT_SIZE = 16;

/** A browser shows its text setting only in the page's root font size. */
export function useTextScale(): number {
  const [size] = useState(() =>
    parseFloat(getComputedStyle(document.documentElement).fontSize),
  );
  return size / DEFAULT_TEXT_SIZE;
}
