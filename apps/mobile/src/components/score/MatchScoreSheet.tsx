import {
  findMatch,
  listAbsentPlayerIds,
  previewCorrection,
  type Match,
  type MatchResult
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useStableCallback } from "../../hooks/common/useStableCallback";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { describeScoring, formatSideNames, getSideNames } from "../../messages/scoreMessages";
import { AccentProvider } from "../../theme";
import { Badge, Notice, Sheet } from "../ui";
import { AbsenceSheet } from "./AbsenceSheet";
import { MatchResultSheet, type MatchSheetProps } from "./MatchResultSheet";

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

function MatchStatusSheet({ context, match, getPreview, onClose }: MatchSheetProps): ReactElement {
  const { name, split, isFinishedEarly } = context.tournament;
  const absentPlayerIds = listAbsentPlayerIds(context.tournament, match);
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
          getPreview={getPreview}
        />
      )}
    </AccentProvider>
  );
}

/** A save changes the match just before the sheet closes, so the sheet renders the state that it opened on. */
function SnapshotSheet({ tournamentId, matchId, onClose }: MatchScoreSheetProps): ReactElement {
  const context = useTournament(tournamentId);
  const [initialContext] = useState(context);
  const getPreview = useStableCallback(
    (result?: MatchResult) => context && previewCorrection(context.tournament, matchId, result)
  );
  const match = initialContext && findMatch(initialContext.tournament, matchId);
  return context && match ? (
    <MatchStatusSheet context={initialContext} match={match} getPreview={getPreview} onClose={onClose} />
  ) : (
    <Sheet title="Match not found" onClose={onClose}>
      <Notice message="This match no longer exists. Close this sheet and pick another." />
    </Sheet>
  );
}

/** The sheet of a tournament match in any status. It calls `onClose` after each successful save. */
export function MatchScoreSheet(props: MatchScoreSheetProps): ReactElement {
  return <SnapshotSheet key={`${props.tournamentId}/${props.matchId}`} {...props} />;
}
