import { startTransition, useEffect, useState } from 'react';
import { runAfterFrame } from '../utils/runAfterFrame';

/** Like `useDeferredValue`, whose background render can start before the frame and so delay it. */
export function useValueAfterFrame<Value extends object | boolean>(
  value: Value,
  initialValue: Value = value,
): Value {
  const [deferredValue, setDeferredValue] = useState(initialValue);
  useEffect(() => {
    if (value !== deferredValue) return runAfterFrame(() => startTransition(() => setDeferredValue(value)));
  }, [value, deferredValue]);
  return deferredValue;
}
