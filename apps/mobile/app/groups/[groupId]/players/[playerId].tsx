import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../../src/components/deferScreen";

const PlayerEditorScreen = deferScreen("PlayerEditorScreen");

export default function PlayerEditorRoute(): ReactElement {
  const { groupId, playerId } = useLocalSearchParams<{ groupId: string; playerId: string }>();
  return <PlayerEditorScreen groupId={groupId} playerId={playerId} />;
}
