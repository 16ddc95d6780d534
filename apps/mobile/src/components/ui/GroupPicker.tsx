import type { ReactElement } from "react";

import { useGroups } from "../../hooks/common/useGroups";
import { Chip } from "./Chip";
import { ScrollRow } from "./ScrollRow";

interface GroupPickerProps {
  groupId: string;
  onChange(groupId: string): void;
}

/** Renders nothing when there is one group only. */
export function GroupPicker({ groupId, onChange }: GroupPickerProps): ReactElement | null {
  const groups = useGroups();
  if (groups.length < 2) return null;
  return (
    <ScrollRow role="radiogroup" label="Group" selectedIndex={groups.findIndex(({ id }) => id === groupId)}>
      {groups.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === groupId} onPress={() => onChange(id)} />
      ))}
    </ScrollRow>
  );
}
