import {
  findLateArrivalError,
  formatCount,
  getPoolName,
  listLateArrivalPools,
  listLinkedTournaments,
  listNonEntrants,
  suggestLateArrivalSide,
  type LateArrival
} from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { paths } from "../../../navigation/paths";
import { useApp } from "../../../providers/AppProvider";
import { showToast } from "../../../state/feedback";
import { saveLateArrival } from "../../../state/tournamentCommands";
import { AccentProvider } from "../../../theme";
import { AppText, Button, Chip, Column, ErrorNotice, Notice, Row, Sheet, SubmitFooter } from "../../ui";

interface ChipChoiceProps {
  label: string;
  options: readonly { id: string; name: string }[];
  selectedId: string | undefined;
  onSelect(id: string): void;
}

function ChipChoice({ label, options, selectedId, onSelect }: ChipChoiceProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
        ))}
      </Row>
    </Column>
  );
}

export function LateArrivalSheet({ group, tournament, names, onClose }: TournamentSheetProps): ReactElement {
  const app = useApp();
  const [choice, setChoice] = useState<Partial<LateArrival>>({});
  const candidates = listNonEntrants(group, tournament.id);
  const player =
    candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === choice.playerId);
  const sides = listLinkedTournaments(group, tournament);
  const side =
    sides.find(({ id }) => id === choice.tournamentId) ??
    (player ? suggestLateArrivalSide(sides, player) : tournament);
  const pools = listLateArrivalPools(side).map((pool) => ({ ...pool, name: getPoolName(side, pool.index) }));
  const pool = pools.find(({ id }) => id === choice.poolId) ?? pools.at(0);
  const refusal = player && findLateArrivalError(side);

  async function submitArrival(playerId: string): Promise<void> {
    await saveLateArrival(app, group.id, { tournamentId: side.id, playerId, poolId: pool?.id });
    onClose();
    showToast({ message: `${names.getShortName(playerId)} joined ${side.name}`, detail: pool?.name });
  }

  return (
    <AccentProvider accentIndex={side.split?.sideIndex}>
      <Sheet
        title="Late arrival"
        onClose={onClose}
        footer={
          player &&
          (refusal ? (
            <ErrorNotice error={refusal} />
          ) : (
            <>
              <AppText color="muted">
                {pool
                  ? `${pool.name} gets ${formatCount(pool.playerIds.length, "more match", "more matches")}. Its results stand.`
                  : "The bracket is drawn again with one more player."}
              </AppText>
              <SubmitFooter
                label={`Add ${names.getShortName(player.id)}`}
                onSubmit={() => submitArrival(player.id)}
              />
            </>
          ))
        }
      >
        {candidates.length > 0 ? (
          <ChipChoice
            label="Who has arrived?"
            options={candidates.map(({ id }) => ({ id, name: names.getShortName(id) }))}
            selectedId={player?.id}
            onSelect={(playerId) => setChoice({ playerId })}
          />
        ) : (
          <Notice message="Every player of the group is already entered. To bring one back, use Absence and return." />
        )}
        {player && sides.length > 1 && (
          <ChipChoice
            label="Tournament to join"
            options={sides}
            selectedId={side.id}
            onSelect={(tournamentId) => setChoice({ playerId: player.id, tournamentId })}
          />
        )}
        {player && !refusal && pools.length > 1 && (
          <ChipChoice
            label="Smallest pools"
            options={pools}
            selectedId={pool?.id}
            onSelect={(poolId) => setChoice({ ...choice, poolId })}
          />
        )}
        <Button
          icon="person-add-outline"
          label="New player in the group"
          onPress={() => router.push(paths.toGroup(group.id))}
        />
      </Sheet>
    </AccentProvider>
  );
}
