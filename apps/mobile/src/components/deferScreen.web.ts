import { createElement, useEffect, type ComponentType, type ReactElement } from "react";
import { create } from "zustand";

import { CrashPage } from "./shell/CrashPage";

type Screens = typeof import("./screens");

const PRELOAD_DELAY_MS = 300;

/** React.lazy would suspend once per screen, even after the chunk has loaded. */
const useChunk = create<{ screens?: Screens; error?: unknown }>(() => ({}));

function loadChunk(): void {
  import("./screens").then(
    (screens) => useChunk.setState({ screens, error: undefined }),
    (error) => useChunk.setState({ error })
  );
}

export function preloadScreens(): void {
  setTimeout(loadChunk, PRELOAD_DELAY_MS);
}

/** Returns a component that renders the screen `name` once the screens' chunk has loaded. */
export function deferScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  function DeferredScreen(props: object): ReactElement | null {
    const { screens, error } = useChunk();
    useEffect(() => {
      if (!screens) loadChunk();
    }, [screens]);
    if (screens) return createElement(screens[name] as ComponentType, props);
    return error ? createElement(CrashPage, { retry: async () => location.reload() }) : null;
  }
  return DeferredScreen as Screens[Name];
}
