import { type Context, useContext } from 'react';

/** Returns the value of `context`, and throws if the component has no provider above it. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
