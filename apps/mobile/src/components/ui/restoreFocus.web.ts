const LAYER_SELECTOR = "main, [aria-modal]";
const HIDDEN_SELECTOR = "[aria-hidden=true]";

/** By screen or sheet: the control that had the focus last, then its scroll container. */
const focusTargetsByLayer = new WeakMap<Element, (HTMLElement | null | undefined)[]>();

function focusTopLayer(): void {
  const layer = [...document.querySelectorAll(LAYER_SELECTOR)]
    .filter((element) => !element.closest(HIDDEN_SELECTOR))
    .at(-1);
  const { activeElement } = document;
  if (!layer || (layer.contains(activeElement) && !activeElement?.closest(HIDDEN_SELECTOR))) return;
  const heading = layer.querySelector("h1");
  heading?.setAttribute("tabindex", "-1");
  for (const target of [...(focusTargetsByLayer.get(layer) ?? []), heading]) {
    target?.focus({ preventScroll: true });
    if (document.activeElement === target) return;
  }
}

/**
 * Moves a lost focus into the top screen or sheet: to its last focused control, or else to its heading. A
 * browser drops the focus on the body when the focused element is hidden or removed.
 */
export function restoreFocus(): void {
  requestAnimationFrame(focusTopLayer);
}

document.addEventListener("focusin", ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  // The focus trap of a modal starts on its first element, which is the scrim.
  if (target.closest(HIDDEN_SELECTOR)) return restoreFocus();
  const layer = target.closest(LAYER_SELECTOR);
  // Returning to a screen must not open the on-screen keyboard.
  const control = target.matches("main input, main textarea") ? undefined : target;
  if (layer)
    focusTargetsByLayer.set(layer, [control, target.parentElement?.closest<HTMLElement>("[tabindex]")]);
});
