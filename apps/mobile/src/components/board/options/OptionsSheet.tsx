import { findLateArrivalError, formatCount, listLinkedTournaments } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAction } from "../../../hooks/common/useAction";
import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { getErrorMessage } from "../../../messages/getErrorMessage";
import { describeScoring } from "../../../messages/scoreMessages";
import { paths } from "../../../navigation/paths";
import { useApp } from "../../../providers/AppProvider";
import { resumeTournament } from "../../../state/tournamentCommands";
import { ListCard, ListRow, Sheet } from "../../ui";
import type { BoardSheetName } from "./BoardSheetName";

interface OptionsSheetProps extends TournamentSheetProps {
  onOpenSheet(sheetName: BoardSheetName): void;
}

export function OptionsSheet({ group, tournament, onOpenSheet, onClose }: OptionsSheetProps): ReactElement {
  const app = useApp();
  const { runAction } = useAction();
  const { id, name, status, entrants, scoring, courtPlan, isFinishedEarly } = tournament;
  const sides = listLinkedTournaments(group, tournament);
  const hasRunningSide = sides.some((side) => side.status !== "done");
  const lateArrivalError = sides.every(findLateArrivalError) ? findLateArrivalError(tournament) : undefined;
  const courtCount = courtPlan.courtNumbers.length;

  async function submitReopening(): Promise<void> {
    await resumeTournament(app, tournament);
    onClose();
  }

  function openGymDisplay(): void {
    onClose();
    router.push(paths.toGymDisplay(id));
  }

  return (
    <Sheet
      title={name}
      subtitle={`${formatCount(entrants.length, "player")} · ${describeScoring(scoring)}`}
      onClose={onClose}
    >
      <ListCard>
        {status !== "done" && (
          <ListRow
            icon="flag"
            title="Finish now"
            description="Rank everyone with the results so far"
            isHighlighted
            onPress={() => onOpenSheet("finish")}
          />
        )}
        {isFinishedEarly && (
          <ListRow
            icon="play"
            title="Reopen"
            description="Play the remaining matches"
            isHighlighted
            onPress={() => runAction(submitReopening)}
          />
        )}
        {!isFinishedEarly && (
          <ListRow
            icon="person-add-outline"
            title="Late arrival"
            description={lateArrivalError && getErrorMessage(lateArrivalError)}
            onPress={lateArrivalError ? undefined : () => onOpenSheet("lateArrival")}
          />
        )}
        {!isFinishedEarly && (
          <ListRow
            icon="people-outline"
            title="Absence and return"
            onPress={() => onOpenSheet("attendance")}
          />
        )}
        {status !== "done" && (
          <ListRow
            icon="grid-outline"
            title="Courts"
            description={courtCount > 0 ? undefined : "Let the app call matches to courts"}
            onPress={() => onOpenSheet("courts")}
          />
        )}
        {hasRunningSide && <ListRow icon="tv-outline" title="Gym display" onPress={openGymDisplay} />}
      </ListCard>
      <ListCard>
        <ListRow icon="share-outline" title="Export" onPress={() => onOpenSheet("export")} />
        <ListRow icon="create-outline" title="Rename" onPress={() => onOpenSheet("rename")} />
        <ListRow icon="trash-outline" title="Delete" isDestructive onPress={() => onOpenSheet("delete")} />
      </ListCard>
    </Sheet>
  );
}
