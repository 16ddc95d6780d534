import { useEffect, useState, type ReactElement } from "react";

import { useApp } from "../../providers/AppProvider";
import { Badge } from "./Badge";

/** A write that ends sooner than this shows nothing, so that the header does not flicker. */
const DISPLAY_DELAY_MS = 250;

export function SavingIndicator(): ReactElement | null {
  const { state } = useApp();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = state.subscribe(({ pendingWriteCount }) => {
      if (pendingWriteCount > 0) {
        timer = timer ?? setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
        return;
      }
      clearTimeout(timer);
      timer = undefined;
      setIsVisible(false);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [state]);

  return isVisible ? <Badge label="Saving…" icon="sync" /> : null;
}
