import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../../src/components/deferScreen";

const GroupStatsScreen = deferScreen("GroupStatsScreen");

export default function GroupStatsRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <GroupStatsScreen groupId={groupId} />;
}
