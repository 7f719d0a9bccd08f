import { type RefObject, useLayoutEffect, useRef } from 'react';

/** A ref to the value of the latest render, for subscriptions that must not restart when it changes. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
