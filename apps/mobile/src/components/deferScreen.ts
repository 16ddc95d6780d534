import * as screens from "./screens";

/** A device has one bundle, so nothing is deferred. */
export function deferScreen<Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] {
  return screens[name];
}

export function preloadScreens(): void {}
