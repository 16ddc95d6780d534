export { PreviewStep as LazyPreviewStep } from "./PreviewStep";

/** A device has one bundle, so there is nothing to load. */
export function preloadPreviewStep(): void {}
