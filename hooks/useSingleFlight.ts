import { useRef, useState } from 'react';

import { useReportError } from './useReportError';

export type PressHandler = () => unknown;

/** Runs `handler`, ignores calls until the promise that it returned has settled, and reports a rejection. */
export function useSingleFlight(handler: PressHandler | undefined): {
  runHandler: () => void;
  isRunning: boolean;
} {
  const reportError = useReportError();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runHandler(): void {
    if (isRunningRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    updateIsRunning(true);
    void result.catch(reportError).finally(() => updateIsRunning(false));
  }

  return { runHandler, isRunning };
}
