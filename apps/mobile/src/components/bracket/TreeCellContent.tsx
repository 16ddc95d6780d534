import type { BracketSide, PlayerNames } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing } from "../../theme";
import { useBoard } from "../board/BoardContext";
import { MatchCard } from "../board/MatchCard";
import { AppText } from "../ui";
import type { TreeCell } from "./treeColumns";

function formatSide(side: BracketSide, names: PlayerNames): string {
  if (side.kind === "bye") return "";
  return side.kind === "player" ? names.getShortName(side.playerId) : side.text;
}

export function TreeCellContent({
  content,
  width,
  isLarge
}: Pick<TreeCell, "content"> & { width: number; isLarge: boolean }): ReactElement {
  const styles = useStyles();
  const { names } = useBoard();
  if ("kind" in content)
    return (
      <View style={[styles.path, { width }]}>
        <View style={styles.pathLine} />
        <AppText variant="caption" color="muted" align="center">
          {formatSide(content, names)}
        </AppText>
        <View style={styles.pathLine} />
      </View>
    );
  if (content.match) return <MatchCard match={content.match} width={width} isLarge={isLarge} />;
  const [sideA, sideB] = content.sides;
  const side = sideA.kind === "bye" ? sideB : sideA;
  const name = formatSide(side, names);
  return (
    <View accessible role="group" aria-label={`Bye: ${name}`} style={[styles.bye, { width }]}>
      <AppText color={side.kind === "player" ? "text" : "muted"} flex>
        {name}
      </AppText>
      <AppText variant="caption" color="muted">
        Bye
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  path: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  pathLine: {
    flexGrow: 1,
    minWidth: spacing.xs,
    height: 1,
    marginTop: 1,
    backgroundColor: colors.controlBorder
  },
  bye: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.md
  }
}));
