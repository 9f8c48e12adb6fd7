// Builds a context whose hook throws outside its provider.
import { createContext, useContext, type Context } from 'react';

export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`The component must be rendered inside ${providerName}.`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
