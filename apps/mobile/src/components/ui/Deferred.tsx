import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` after the first paint. For content below the first screenful. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
