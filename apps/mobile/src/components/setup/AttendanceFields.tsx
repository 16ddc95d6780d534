import { changeDraftAttendance } from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../hooks/setup/useSetupForm";
import { AttendanceGrid } from "./AttendanceGrid";
import { OverlapNotice } from "./OverlapNotice";

export function AttendanceFields({ form }: { form: SetupForm }): ReactElement {
  const { group, draft, setup, updateDraft } = form;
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
