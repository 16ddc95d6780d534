import { changeDraftAttendance, listRosterPlayers } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { SetupForm } from "../../hooks/setup/useSetupForm";
import { paths } from "../../navigation/paths";
import { Button, EmptyState } from "../ui";
import { AttendanceGrid } from "./AttendanceGrid";
import { OverlapNotice } from "./OverlapNotice";

export function PlayerFields({ form }: { form: SetupForm }): ReactElement {
  const { group, draft, setup, updateDraft } = form;
  if (listRosterPlayers(group.players).length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={`${group.name} has no players`}
        message="Add the pupils, then come back to start."
      >
        <Button icon="add" label="Add players" onPress={() => router.navigate(paths.toGroup(group.id))} />
      </EmptyState>
    );
  }
  return (
    <>
      <OverlapNotice group={group} sides={setup.sides} />
      <AttendanceGrid
        group={group}
        attendance={draft.attendance}
        hasRefereeOption
        onChange={(attendance) => updateDraft((current) => changeDraftAttendance(current, attendance))}
      />
    </>
  );
}
