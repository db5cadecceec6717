import { createContext, use, type Context } from 'react';

/** A context and its hook, which throws outside `providerName`. */
export function createRequiredContext<Value>(providerName: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`This hook must be called inside ${providerName}`);
    return value;
  }
  return [context, useRequiredContext];
}
