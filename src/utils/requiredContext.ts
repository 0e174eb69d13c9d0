import {createContext, useContext, type Context} from 'react';

/** A context without a default, and the hook that reads it. */
export function requiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(context);
    if (!value) throw new Error(`No ${name} is provided above this component`);
    return value;
  }

  return [context, useValue];
}
