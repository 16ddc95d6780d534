import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../src/components/deferScreen";

const GymDisplayScreen = deferScreen("GymDisplayScreen");

export default function GymDisplayRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <GymDisplayScreen tournamentId={tournamentId} />;
}
