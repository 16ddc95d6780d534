import { useLayoutEffect, useRef, useState } from "react";

/** An event handler of constant identity that calls the latest `callback`, for memoized list items. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  const [stableCallback] = useState(
    () =>
      (...parameters: Parameters) =>
        callbackRef.current(...parameters)
  );
  return stableCallback;
}
