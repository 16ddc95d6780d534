import type { App } from "./createApp";

/** The current time as an ISO timestamp. */
export function getTimestamp(app: App): string {
  return app.services.clock.getNow().toISOString();
}
