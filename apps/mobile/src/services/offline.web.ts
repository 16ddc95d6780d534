/**
 * Registers the service worker that `npm run build:web` generates. A new version waits until every tab is
 * closed, so an update never interrupts a lesson.
 */
export function enableOfflineUse(): void {
  if (__DEV__) return;
  window.addEventListener("load", () => void navigator.serviceWorker?.register("/sw.js"));
}
