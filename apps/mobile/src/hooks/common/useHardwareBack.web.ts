import { useEffect, useEffectEvent } from "react";

import { navigateBack } from "../../navigation/navigateBack";

/** The last handler takes precedence, as with Android's BackHandler. */
const handlers: (() => void)[] = [];

/** A browser lets a page cancel one traversal per user interaction, so a second Back in a row leaves the screen. */
function interceptBack(event: NavigateEvent): void {
  const isBack =
    event.navigationType === "traverse" && event.destination.index + 1 === navigation.currentEntry?.index;
  if (!isBack || !event.userInitiated || !event.cancelable || handlers.length === 0) return;
  event.preventDefault();
  handlers[handlers.length - 1]();
}

function insertHandler(index: number, handler: () => void): () => void {
  if ("navigation" in window) navigation.addEventListener("navigate", interceptBack);
  handlers.splice(index, 0, handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}

/** While `isEnabled`, the browser's Back calls `onBack` and leaves the history as it is. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? insertHandler(handlers.length, () => handleBack()) : undefined), [isEnabled]);
}

/** While `isEnabled`, an otherwise unhandled Back passes through the navigator, so `usePreventRemove` applies. */
export function useNavigatorBack(isEnabled: boolean): void {
  useEffect(() => (isEnabled ? insertHandler(0, navigateBack) : undefined), [isEnabled]);
}
