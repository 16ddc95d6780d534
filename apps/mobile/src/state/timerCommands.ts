import { applyTimerAction, type TimerAction } from "@classcourt/domain";

import type { App } from "./createApp";
import type { TournamentReference } from "./tournamentCommands";

export async function updateTimer(
  app: App,
  { id, groupId }: TournamentReference,
  action: TimerAction
): Promise<void> {
  // Read before the write is queued, so that a slow write does not shift the timer.
  const nowMs = app.services.clock.getNow().getTime();
  await app.updateGroup(groupId, (group) => applyTimerAction(group, id, action, nowMs));
}
