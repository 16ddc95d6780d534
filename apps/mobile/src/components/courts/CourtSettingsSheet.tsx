import {
  canUseCourtPerPool,
  getCourtSettings,
  isJsonEqual,
  listBookings,
  listLinkedTournaments,
  MAX_COURT_COUNT,
  resizeCourts,
  toggleCourt
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import type { TournamentSheetProps } from "../../hooks/common/useTournament";
import { useCourtCommand } from "../../hooks/courts/useCourtCommand";
import { COURT_OPTION_TEXTS, formatCourts } from "../../messages/courtMessages";
import { saveCourtSettings } from "../../state/courtCommands";
import { AccentProvider } from "../../theme";
import { Button, ErrorNotice, Notice, Sheet, Stepper, ToggleRow } from "../ui";
import { CourtPicker } from "./CourtPicker";

/** Changes the courts of a running tournament, or of both sides of a pair. */
export function CourtSettingsSheet({
  group,
  tournament,
  names,
  onClose
}: TournamentSheetProps): ReactElement {
  const sides = listLinkedTournaments(group, tournament);
  const [initialSettings] = useState(() => getCourtSettings(sides));
  const [settings, setSettings] = useState(initialSettings);
  // Each count resizes `settings` afresh: typing "12" passes through 1, which must not reassign courts.
  const [courtCount, setCourtCount] = useState(settings.courtCount);
  const { runCommand, isPending, error } = useCourtCommand(names, onClose);
  const draft = resizeCourts(sides, settings, courtCount);
  const { courtNumbersBySide } = draft;
  const offersCourtPerPool = sides.some(
    ({ status, pools }, index) =>
      status === "pools" && canUseCourtPerPool(courtNumbersBySide[index].length, pools.length)
  );
  const interruptedCourts = sides.flatMap((side, index) =>
    listBookings(side).flatMap(({ court }) => (courtNumbersBySide[index].includes(court) ? [] : court))
  );

  return (
    <Sheet
      title="Court settings"
      hasUnsavedChanges={!isJsonEqual({ ...settings, courtCount }, initialSettings)}
      onClose={onClose}
      footer={
        <>
          {interruptedCourts.length > 0 && (
            <Notice
              tone="warning"
              message={`This stops play on ${formatCourts(interruptedCourts)}. Live scores are kept.`}
            />
          )}
          <ErrorNotice error={error} />
          <Button
            variant="primary"
            label="Save"
            isPending={isPending}
            blocksDoubleTap
            onPress={() => runCommand("Courts saved", (app) => saveCourtSettings(app, tournament, draft))}
          />
        </>
      }
    >
      <Stepper
        label="Courts"
        description={courtCount === 0 ? "None: players pick a free one" : "In the whole gym"}
        value={courtCount}
        min={0}
        max={MAX_COURT_COUNT}
        onChange={setCourtCount}
      />
      {courtCount > 0 && (
        <>
          {sides.map((side, index) => (
            <AccentProvider key={side.id} accentIndex={side.split?.sideIndex}>
              <CourtPicker
                label={sides.length > 1 ? `Courts of ${side.name}` : "Courts in use"}
                courtCount={courtCount}
                selectedCourts={courtNumbersBySide[index]}
                onToggle={(court) => setSettings(toggleCourt(draft, index, court))}
              />
            </AccentProvider>
          ))}
          {offersCourtPerPool && (
            <ToggleRow
              {...COURT_OPTION_TEXTS.isCourtPerPool}
              value={settings.isCourtPerPool}
              onChange={(isCourtPerPool) => setSettings({ ...settings, isCourtPerPool })}
            />
          )}
          <ToggleRow
            {...COURT_OPTION_TEXTS.hasReferees}
            value={settings.hasReferees}
            onChange={(hasReferees) => setSettings({ ...settings, hasReferees })}
          />
        </>
      )}
    </Sheet>
  );
}
