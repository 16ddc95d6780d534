import { findRosterPlayer, formatList } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import type { TournamentContext } from "../../hooks/common/useTournament";
import { useApp } from "../../providers/AppProvider";
import { showToast } from "../../state/feedback";
import { returnAbsentPlayer } from "../../state/resultCommands";
import { Button, ErrorNotice, Notice, Sheet } from "../ui";
import type { SheetProps } from "../ui/SheetFrame";

interface AbsenceSheetProps extends Pick<SheetProps, "title" | "subtitle" | "badge" | "onClose"> {
  context: TournamentContext;
  absentPlayerIds: readonly string[];
}

function getExplanation(hasDeletedPlayer: boolean, isFinishedEarly: boolean | undefined): string {
  if (hasDeletedPlayer)
    return "A player who was deleted from the group cannot come back, so the forfeit stands.";
  if (isFinishedEarly)
    return "To play this match, reopen the tournament, then bring the player back from here.";
  return "Bring the player back to reopen their forfeits, except those that a played match depends on.";
}

/** Stands for the score entry of a match that an absence decided. */
export function AbsenceSheet({
  context: { group, tournament, names },
  absentPlayerIds,
  ...sheetProps
}: AbsenceSheetProps): ReactElement {
  const app = useApp();
  const { runAction, isPending, error } = useAction("inline");
  const hasDeletedPlayer = absentPlayerIds.some((playerId) => !findRosterPlayer(group, playerId));
  const canReturn = !hasDeletedPlayer && !tournament.isFinishedEarly;

  async function returnPlayer(playerId: string): Promise<void> {
    await returnAbsentPlayer(app, tournament, playerId);
    sheetProps.onClose();
    showToast({ message: `${names.getShortName(playerId)} is back` });
  }

  const footer = canReturn && (
    <>
      <ErrorNotice error={error} />
      {absentPlayerIds.map((playerId) => (
        <Button
          key={playerId}
          blocksDoubleTap
          variant="primary"
          label={`Bring ${names.getShortName(playerId)} back`}
          isPending={isPending}
          onPress={() => runAction(() => returnPlayer(playerId))}
        />
      ))}
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Notice
        icon="person-remove-outline"
        title={`Forfeit: ${formatList(absentPlayerIds.map(names.getShortName))} ${absentPlayerIds.length === 1 ? "is" : "are"} absent`}
        message={getExplanation(hasDeletedPlayer, tournament.isFinishedEarly)}
      />
    </Sheet>
  );
}
