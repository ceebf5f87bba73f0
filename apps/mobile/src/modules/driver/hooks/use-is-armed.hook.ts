import { useEffect, useState } from 'react';

const doubleTapMs = 600;

/** False for a moment after a button takes on a new meaning, so that a double tap acts once. */
export function useIsArmed(meaning: unknown): boolean {
  const [armedFor, setArmedFor] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(meaning), doubleTapMs);
    return () => clearTimeout(timer);
  }, [meaning]);
  return armedFor === meaning;
}
