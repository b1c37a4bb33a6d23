import { createContext, useContext, type Context } from 'react';

/** Creates a context and a hook that throws when it is called outside `providerName`. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`The component must be inside ${providerName}`);
    return value;
  }

  return [context, useRequiredContext];
}
