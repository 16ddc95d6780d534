import { findMatch, listAbsentPlayerIds, type Match } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { describeScoring, formatSideNames, getSideNames } from "../../messages/scoreMessages";
import { AccentProvider } from "../../theme";
import { Badge, Notice, Sheet } from "../ui";
import { AbsenceSheet } from "./AbsenceSheet";
import { MatchResultSheet } from "./MatchResultSheet";

interface MatchScoreSheetProps {
  tournamentId: string;
  matchId: string;
  onClose(): void;
}

function getSubtitle({ status, court, refereeId }: Match, { tournament, names }: TournamentContext): string {
  return [
    status === "done" && "Correct the result",
    court !== undefined && `Court ${court}`,
    refereeId !== undefined && `Referee: ${names.getShortName(refereeId)}`,
    describeScoring(tournament.scoring)
  ]
    .filter(Boolean)
    .join(" · ");
}

function MatchStatusSheet({ tournamentId, matchId, onClose }: MatchScoreSheetProps): ReactElement {
  const context = useTournament(tournamentId);
  // A save changes the match just before the sheet closes; the sheet keeps showing the one that it opened on.
  const [initialTournament] = useState(context?.tournament);
  const match = initialTournament && findMatch(initialTournament, matchId);
  if (!context || !match) {
    return (
      <Sheet title="Match not found" onClose={onClose}>
        <Notice message="This match no longer exists. Close this sheet and pick another." />
      </Sheet>
    );
  }

  const { name, split, isFinishedEarly } = initialTournament;
  const absentPlayerIds = listAbsentPlayerIds(initialTournament, match);
  const sideNames = getSideNames(match, context.names);
  const sheetProps = {
    title: match.label,
    subtitle: formatSideNames(sideNames),
    badge: split && <Badge tone="accent" label={name} />,
    onClose
  };
  return (
    <AccentProvider accentIndex={split?.sideIndex}>
      {match.status === "pending" ? (
        <Sheet {...sheetProps}>
          <Notice
            message={
              isFinishedEarly
                ? "The tournament finished before this match was played. Reopen it to enter a score."
                : "This match waits for earlier results. Enter those first."
            }
          />
        </Sheet>
      ) : absentPlayerIds.length > 0 ? (
        <AbsenceSheet {...sheetProps} context={context} absentPlayerIds={absentPlayerIds} />
      ) : (
        <MatchResultSheet
          {...sheetProps}
          subtitle={getSubtitle(match, context)}
          context={context}
          match={match}
        />
      )}
    </AccentProvider>
  );
}

/** The sheet of a tournament match in any status. It calls `onClose` after each successful save. */
export function MatchScoreSheet(props: MatchScoreSheetProps): ReactElement {
  return <MatchStatusSheet key={`${props.tournamentId}/${props.matchId}`} {...props} />;
}
