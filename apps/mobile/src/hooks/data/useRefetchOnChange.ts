import { useEffect, useRef } from 'react';

/** Calls `refetch` whenever `signal` changes from one loaded value to another. */
export function useRefetchOnChange(signal: string | number | null | undefined, refetch: () => unknown): void {
  const previousSignal = useRef(signal);
  useEffect(() => {
    if (previousSignal.current !== undefined && previousSignal.current !== signal) refetch();
    previousSignal.current = signal;
  }, [signal, refetch]);
}
