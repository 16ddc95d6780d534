import type { SetupSide } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../../navigation/paths";
import { Notice } from "../../ui";

interface EqualLevelsNoticeProps {
  groupId: string;
  sides: readonly SetupSide[];
  consequence: string;
}

/** Renders nothing unless all players of `sides` have one level. */
export function EqualLevelsNotice({
  groupId,
  sides,
  consequence
}: EqualLevelsNoticeProps): ReactElement | null {
  const levels = new Set(sides.flatMap(({ players }) => players.map(({ level }) => level)));
  if (levels.size !== 1) return null;
  return (
    <Notice
      message={`Everyone has the same level, so ${consequence}`}
      action={{ label: "Set levels", onPress: () => router.push(paths.toGroup(groupId)) }}
    />
  );
}
