import { formatSigned, type PlayerNames, type PoolStanding, type Tiebreak } from "@classcourt/domain";
import type { ReactElement } from "react";

import { bindInitials } from "../../messages/courtMessages";
import { createStyleHook, radius } from "../../theme";
import { AppText, type TableColumn } from "../ui";

export const TIEBREAK_LABELS: Record<Tiebreak, string> = {
  headToHead: "Head-to-head",
  pointDifference: "Point difference",
  pointsScored: "Points scored",
  seeding: "Seeding"
};

/** Players without a result are all tied, which is not worth a note. */
function getNote({ isWithdrawn, matchCount, tiebreak }: PoolStanding): string {
  return [
    isWithdrawn && "Absent",
    tiebreak && matchCount > 0 && `Tie: ${TIEBREAK_LABELS[tiebreak].toLowerCase()}`
  ]
    .filter(Boolean)
    .join(" · ");
}

function RankCell({ rank, isQualified }: Pick<PoolStanding, "rank" | "isQualified">): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="label"
      color={isQualified ? "onAccent" : "muted"}
      align="center"
      style={isQualified && styles.qualified}
    >
      {rank}
    </AppText>
  );
}

/** `isCompact` leaves out the counts of matches and wins. */
export function listStandingColumns(names: PlayerNames, isCompact: boolean): TableColumn<PoolStanding>[] {
  const countColumns: TableColumn<PoolStanding>[] = [
    { label: "P", fullLabel: "Played", width: 26, getText: ({ matchCount }) => matchCount },
    { label: "W", fullLabel: "Won", width: 26, getText: ({ winCount }) => winCount }
  ];
  return [
    {
      label: "#",
      fullLabel: "Rank",
      width: 28,
      getText: ({ rank, isQualified }) => (isQualified ? `${rank} (qualifies)` : rank),
      renderCell: ({ rank, isQualified }) => <RankCell rank={rank} isQualified={isQualified} />
    },
    {
      label: "Player",
      getText: (standing) =>
        [names.getShortName(standing.playerId), getNote(standing)].filter(Boolean).join(", "),
      renderCell: (standing) => (
        <>
          <AppText variant="label">{bindInitials(names.getShortName(standing.playerId))}</AppText>
          {getNote(standing) !== "" && (
            <AppText variant="caption" color={standing.isWithdrawn ? "warning" : "muted"}>
              {getNote(standing)}
            </AppText>
          )}
        </>
      )
    },
    ...(isCompact ? [] : countColumns),
    {
      label: "+/−",
      fullLabel: "Point difference",
      width: 36,
      getText: ({ pointsFor, pointsAgainst }) => formatSigned(pointsFor - pointsAgainst)
    },
    {
      label: "Pts",
      fullLabel: "Points",
      width: 30,
      isEmphasized: true,
      getText: ({ poolPoints }) => poolPoints
    }
  ];
}

const useStyles = createStyleHook((colors) => ({
  qualified: { width: "80%", borderRadius: radius.sm, overflow: "hidden", backgroundColor: colors.accent }
}));
