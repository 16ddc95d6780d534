import { createContext, useId, useLayoutEffect, type ReactElement } from "react";
import { create } from "zustand";

import { dismissToast } from "../../state/feedback";

/**
 * Open overlays by id, in opening order. They render in one host above the stack, because iOS cannot present
 * a native modal, or the share sheet, while a sibling modal is open or closing.
 */
const useOverlays = create<{ elements: ReadonlyMap<string, ReactElement> }>(() => ({ elements: new Map() }));

function setOverlay(id: string, element: ReactElement | undefined): void {
  const elements = new Map(useOverlays.getState().elements);
  if (element) elements.set(id, element);
  else elements.delete(id);
  useOverlays.setState({ elements });
}

/** True inside the overlay that was opened last. */
export const IsTopOverlayContext = createContext(true);

export function useHasOverlay(): boolean {
  return useOverlays((state) => state.elements.size > 0);
}

/** Renders `children` in the `OverlayHost`, where only the root's contexts apply. */
export function OverlayPortal({ children }: { children: ReactElement }): null {
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [id, children]);
  useLayoutEffect(() => {
    // An earlier toast would cover the overlay's header.
    dismissToast();
    return () => setOverlay(id, undefined);
  }, [id]);
  return null;
}

export function OverlayHost(): ReactElement[] {
  const elements = useOverlays((state) => state.elements);
  return [...elements].map(([id, element], index) => (
    <IsTopOverlayContext key={id} value={index === elements.size - 1}>
      {element}
    </IsTopOverlayContext>
  ));
}
