import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../src/components/deferScreen";

const RankingScreen = deferScreen("RankingScreen");

export default function RankingRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <RankingScreen tournamentId={tournamentId} />;
}
