import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../../src/components/deferScreen";

const PlayerStatsScreen = deferScreen("PlayerStatsScreen");

export default function PlayerStatsRoute(): ReactElement {
  const { groupId, playerId, cycleId, tournamentId } = useLocalSearchParams<{
    groupId: string;
    playerId: string;
    cycleId?: string;
    tournamentId?: string;
  }>();
  return <PlayerStatsScreen groupId={groupId} playerId={playerId} initialScope={{ cycleId, tournamentId }} />;
}
