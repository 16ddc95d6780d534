import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../../../src/components/deferScreen";

const GroupScreen = deferScreen("GroupScreen");

export default function GroupRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <GroupScreen key={groupId} groupId={groupId} />;
}
