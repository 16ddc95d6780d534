import { changeAttendance, formatList, getLessonAttendance, listLinkedTournaments } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { useApp } from "../../../providers/AppProvider";
import { showToast } from "../../../state/feedback";
import { getTimestamp } from "../../../state/getTimestamp";
import { saveAttendance } from "../../../state/tournamentCommands";
import { AttendanceGrid } from "../../setup/AttendanceGrid";
import { AppText, Notice, Sheet, SubmitFooter } from "../../ui";

/** The width from which the grid counts its columns on a tablet. They then stretch to fill the dialog. */
const MAX_GRID_WIDTH = 488;

export function AttendanceSheet({ group, tournament, names, onClose }: TournamentSheetProps): ReactElement {
  const app = useApp();
  const [openedAt] = useState(() => getTimestamp(app));
  const [initialAttendance] = useState(() => getLessonAttendance(group, tournament.id, openedAt));
  const [attendance, setAttendance] = useState(initialAttendance);
  const sides = listLinkedTournaments(group, tournament);
  const change = changeAttendance(group, tournament.id, attendance, openedAt);
  const formatNames = (playerIds: string[]): string => formatList(playerIds.map(names.getShortName));
  const consequences = [
    { label: "Out of play", playerIds: change.withdrawnIds },
    { label: "Back in play", playerIds: change.returnedIds },
    ...sides.map(({ id, name }) => ({
      label: sides.length > 1 ? `Joining ${name}` : "Joining",
      playerIds: change.arrivals
        .filter(({ tournamentId }) => tournamentId === id)
        .map(({ playerId }) => playerId)
    }))
  ].filter(({ playerIds }) => playerIds.length > 0);

  async function submitAttendance(): Promise<void> {
    await saveAttendance(app, tournament, attendance);
    onClose();
    showToast({ message: "Attendance saved" });
  }

  return (
    <Sheet
      title="Absence and return"
      subtitle="An absent player forfeits their matches"
      isWide
      hasUnsavedChanges={attendance !== initialAttendance}
      onClose={onClose}
      footer={
        <>
          {consequences.map(({ label, playerIds }) => (
            <AppText key={playerIds[0]} variant="label" numberOfLines={2}>
              {`${label}: ${formatNames(playerIds)}`}
            </AppText>
          ))}
          <SubmitFooter label="Save attendance" onSubmit={submitAttendance} />
        </>
      }
    >
      <AttendanceGrid
        group={group}
        attendance={attendance}
        hasRefereeOption={
          initialAttendance.refereeOnlyIds.length > 0 || sides.some(({ courtPlan }) => courtPlan.hasReferees)
        }
        maxWidth={MAX_GRID_WIDTH}
        onChange={setAttendance}
      />
      {change.nonEntrantIds.length > 0 && (
        <Notice title="Present, but not in the tournament" message={formatNames(change.nonEntrantIds)} />
      )}
    </Sheet>
  );
}
