import { useRef } from 'react';

/** Ignores calls while an earlier one is pending, so that a double tap acts once. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const isPending = useRef(false);
  return async (...args) => {
    if (isPending.current) return;
    isPending.current = true;
    await action(...args).finally(() => {
      isPending.current = false;
    });
  };
}
