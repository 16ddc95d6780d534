import { useLayoutEffect, useRef } from "react";

/** An event handler of constant identity that calls the latest `callback`, for the items of a memoized list. */
export function useStableCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result
): (...parameters: Parameters) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return (...parameters) => callbackRef.current(...parameters);
}
