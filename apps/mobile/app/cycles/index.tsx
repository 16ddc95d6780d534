import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../src/components/deferScreen";

const CyclesScreen = deferScreen("CyclesScreen");

export default function CyclesRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return <CyclesScreen initialGroupId={groupId} />;
}
