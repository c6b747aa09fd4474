import { useState } from 'react';

/** Follows a value, except while `isHeld`, when it stays what it last was. */
export function useHeld<Value extends object>(value: Value, isHeld: (held: Value) => boolean): Value {
  const [held, setHeld] = useState(value);
  if (held !== value && !isHeld(held)) setHeld(value);
  return held;
}
