import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** What was typed, trimmed, as of the last pause. Null leaves it as it was. */
export function useSettledText(typed: string | null): string {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    if (typed === null) return undefined;
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
