import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The time, renewed each minute, for words such as "open until" and "ends today". */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
