import {
  countCycleSessions,
  findCycle,
  findTournament,
  formatCount,
  getCalendarDate,
  listCycles,
  suggestCycle,
  suggestCycleName,
  type PairScale
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useToday } from "../../hooks/common/useToday";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useCycleForm } from "../../hooks/cycles/useCycleForm";
import { useApp, useAppState } from "../../providers/AppProvider";
import { addSessionsToCycle, createCycle } from "../../state/cycleCommands";
import { showToast } from "../../state/feedback";
import { Column, Notice, OptionCard, Sheet, SubmitFooter } from "../ui";
import { CycleFields } from "./CycleFields";
import { formatCyclePeriod } from "./cycleText";
import { PairScaleChoice } from "./PairScaleChoice";

interface AddToCycleSheetProps {
  tournamentId: string;
  onClose(): void;
}

export function AddToCycleSheet({ tournamentId, onClose }: AddToCycleSheetProps): ReactElement | null {
  const context = useTournament(tournamentId);
  return context ? <CycleChoiceSheet {...context} onClose={onClose} /> : null;
}

function CycleChoiceSheet({
  group,
  tournament,
  onClose
}: TournamentContext & Pick<AddToCycleSheetProps, "onClose">): ReactElement {
  const app = useApp();
  const today = useToday();
  const settingsScale = useAppState((state) => state.settings.atpScale);
  const [cycleId, setCycleId] = useState(() => suggestCycle(group, tournament, today)?.id);
  const [pairScale, setPairScale] = useState<PairScale>("class");
  const { form, isDirty } = useCycleForm({
    name: suggestCycleName(group),
    startDate: getCalendarDate(tournament.createdAt)
  });
  const cycle = findCycle(group, cycleId);
  const linkedTournament = findTournament(group, tournament.linkedTournamentId);
  const choices = [{ tournamentId: tournament.id, pairScale }];

  function reportSuccess(cycleName: string): void {
    onClose();
    showToast({ message: `Added to ${cycleName}` });
  }

  async function submitChoice(): Promise<void> {
    if (cycle) {
      await addSessionsToCycle(app, cycle, choices);
      reportSuccess(cycle.name);
    } else {
      await form.handleSubmit(async (input) => {
        await createCycle(app, group.id, input, choices);
        reportSuccess(input.name);
      })();
    }
  }

  return (
    <Sheet
      title="Add to cycle"
      subtitle={linkedTournament ? "Both tournaments count as one session" : tournament.name}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <SubmitFooter label={cycle ? "Add to this cycle" : "Create cycle and add"} onSubmit={submitChoice} />
      }
    >
      {linkedTournament && linkedTournament.status !== "done" && (
        <Notice
          message={`${linkedTournament.name} is still in play. Its players get their points when it ends.`}
        />
      )}
      {group.cycles.length > 0 && (
        <Column gap="sm" role="radiogroup" aria-label="Cycle">
          {listCycles(group).map((option) => (
            <OptionCard
              key={option.id}
              title={option.name}
              description={`${formatCyclePeriod(option)} · ${formatCount(countCycleSessions(group, option), "session")}`}
              isSelected={option === cycle}
              onPress={() => setCycleId(option.id)}
            />
          ))}
          <OptionCard
            title="New cycle"
            description="Start a new ATP ranking with this session"
            isSelected={!cycle}
            onPress={() => setCycleId(undefined)}
          />
        </Column>
      )}
      {!cycle && <CycleFields control={form.control} />}
      <PairScaleChoice
        group={group}
        tournament={tournament}
        value={pairScale}
        onChange={setPairScale}
        atpScale={cycle?.atpScale ?? settingsScale}
      />
    </Sheet>
  );
}
