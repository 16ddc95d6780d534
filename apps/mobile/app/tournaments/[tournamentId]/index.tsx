import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../src/components/deferScreen";

const BoardScreen = deferScreen("BoardScreen");

export default function BoardRoute(): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return <BoardScreen tournamentId={tournamentId} />;
}
