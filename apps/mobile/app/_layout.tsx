export { AppShell as default } from "../src/components/shell/AppShell";
export { CrashPage as ErrorBoundary } from "../src/components/shell/CrashPage";

/** Puts Home under a screen that is opened by a link or a reload, so that Back always leads there. */
export const unstable_settings = { anchor: "index" };
