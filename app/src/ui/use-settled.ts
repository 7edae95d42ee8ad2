import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The text as it stood when typing last paused; undefined until the first pause. */
export function useSettled(text: string): string | undefined {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
