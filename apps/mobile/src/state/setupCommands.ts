import { generateTournaments, type SetupDraft } from "@classcourt/domain";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";

/** Saves the tournament or the pair of `draft`, the attendance and the group's last settings in one write. */
export async function startTournaments(app: App, groupId: string, draft: SetupDraft): Promise<void> {
  const createdAt = getTimestamp(app);
  const { defaultPointsToWin } = app.state.getState().settings;
  await app.updateGroup(groupId, (group) => generateTournaments(group, draft, createdAt, defaultPointsToWin));
}
