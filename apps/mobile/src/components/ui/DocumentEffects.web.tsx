import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { restoreFocus } from "./restoreFocus.web";

const APP_NAME = "ClassCourt";

/** Gives the screen that renders it the tab's title and the keyboard focus, while it is on top of the stack. */
export function DocumentEffects({ title }: { title: string }): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    document.title = title === APP_NAME ? title : `${title} – ${APP_NAME}`;
    restoreFocus();
  }, [isFocused, title]);
  return null;
}
