import { countRosterPlayers, formatCount, formatDate, listCycles } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useGroup } from "../../hooks/common/useGroups";
import { describeTournamentEntry } from "../../messages/statusLabels";
import { Column, Deferred, Notice } from "../ui";
import { SubjectCard, type SubjectChoice } from "./SubjectCard";

/** Every export of a group. The parent provides the scrolling. */
export function ExportPanel({ groupId }: { groupId: string }): ReactElement | null {
  const group = useGroup(groupId);
  if (!group) return null;

  const groupChoice: SubjectChoice = {
    id: groupId,
    name: group.name,
    description: formatCount(countRosterPlayers(group), "player"),
    subject: { kind: "group", groupId }
  };
  const tournamentChoices = group.tournamentEntries
    .map(({ id, name, createdAt, status }): SubjectChoice => ({
      id,
      name,
      description: describeTournamentEntry({ createdAt, status }),
      subject: { kind: "tournament", groupId, tournamentId: id }
    }))
    .reverse();
  const cycleChoices = listCycles(group).map(({ id, name, startDate }): SubjectChoice => ({
    id,
    name,
    description: `From ${formatDate(startDate)}`,
    subject: { kind: "cycle", groupId, cycleId: id }
  }));

  return (
    <Column key={groupId} gap="lg">
      <SubjectCard group={group} icon="people-outline" noun="group" choices={[groupChoice]} />
      <Deferred>
        {tournamentChoices.length > 0 ? (
          <SubjectCard group={group} icon="trophy-outline" noun="tournament" choices={tournamentChoices} />
        ) : (
          <Notice
            icon="trophy-outline"
            message="Start a tournament to export its pool sheets, brackets, results, ranking and grades."
          />
        )}
        {cycleChoices.length > 0 ? (
          <SubjectCard group={group} icon="podium-outline" noun="cycle" choices={cycleChoices} />
        ) : (
          <Notice icon="podium-outline" message="Create a cycle to export its ATP ranking and grades." />
        )}
      </Deferred>
    </Column>
  );
}
