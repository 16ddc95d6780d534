import { useDeferredValue, type ReactNode } from "react";

/** False in the first render, and true in the one that follows its paint. */
export function useIsPainted(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts `children` after the first paint. For content below the first screenful. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() ? children : null;
}
