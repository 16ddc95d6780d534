import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { deferScreen } from "../src/components/deferScreen";

const ImportExportScreen = deferScreen("ImportExportScreen");

export default function ImportExportRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return <ImportExportScreen groupId={groupId} />;
}
