import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** `text` as of the last pause in typing, so that a server is not asked at every key. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
