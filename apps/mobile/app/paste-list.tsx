import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../src/components/deferScreen";

const PasteListScreen = deferScreen("PasteListScreen");

export default function PasteListRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return <PasteListScreen groupId={groupId} />;
}
