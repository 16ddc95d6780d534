import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../src/components/deferScreen";

const ChallengesScreen = deferScreen("ChallengesScreen");

export default function ChallengesRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return <ChallengesScreen initialGroupId={groupId} />;
}
