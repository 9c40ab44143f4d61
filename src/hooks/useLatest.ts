import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Lets an asynchronous action read the value of the latest render, such as the account after a sign-in. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
