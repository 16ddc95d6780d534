import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../src/components/deferScreen";

const CycleScreen = deferScreen("CycleScreen");

export default function CycleRoute(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return <CycleScreen cycleId={cycleId} />;
}
