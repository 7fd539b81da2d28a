import { type Context, createContext, useContext } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  context.displayName = name;

  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
