import {useEffect, useState} from 'react';

/** `readValue` must keep its identity. A failed read keeps the last value. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const refreshValue = (): void => {
      Promise.resolve(readValue()).then(setValue, console.warn);
    };
    refreshValue();
    const timer = setInterval(refreshValue, intervalMs);
    return () => clearInterval(timer);
  }, [readValue, intervalMs]);
  return value;
}
