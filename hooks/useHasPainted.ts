import { startTransition, useEffect, useState } from 'react';

/** False until the component's first frame is on screen. `useDeferredValue` can render again before that. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let timerId: ReturnType<typeof setTimeout> | undefined;
    const frameId = requestAnimationFrame(() => {
      timerId = setTimeout(() => startTransition(() => setHasPainted(true)), 0);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timerId);
    };
  }, []);
  return hasPainted;
}
