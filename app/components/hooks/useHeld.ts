import { useState } from 'react';

/** Follows a value, except while `isHeld`, when it stays what it last was. */
export function useHeld<Value extends object>(value: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState(value);
  if (!isHeld && held !== value) setHeld(value);
  return held;
}
