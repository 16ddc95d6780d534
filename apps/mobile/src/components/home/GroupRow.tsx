import { countRosterPlayers, formatCount, type Group } from "@classcourt/domain";
import { memo, type ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { ListRow } from "../ui";

interface GroupRowProps {
  group: Group;
  isSelected: boolean;
  onActivate(groupId: string, path: string): void;
}

export const GroupRow = memo(function GroupRow({
  group,
  isSelected,
  onActivate
}: GroupRowProps): ReactElement {
  const { id, name, activity, tournamentEntries } = group;
  const history =
    tournamentEntries.length > 0 ? formatCount(tournamentEntries.length, "tournament") : "No tournament yet";
  return (
    <ListRow
      icon="people-outline"
      title={`${name} · ${countRosterPlayers(group)}`}
      description={activity ? `${activity} · ${history}` : history}
      isHighlighted={isSelected}
      onPress={() => onActivate(id, paths.toGroup(id))}
    />
  );
});
