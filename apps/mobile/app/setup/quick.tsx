import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../src/components/deferScreen";

const SetupScreen = deferScreen("SetupScreen");

export default function QuickSetupRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return <SetupScreen kind="quick" groupId={groupId} />;
}
