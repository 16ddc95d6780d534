import type { ReactElement } from "react";

import { useGroups } from "../../hooks/common/useGroups";
import type { RosterImport } from "../../hooks/import/useRosterImport";
import { Chip, Column, ScrollRow, Section } from "../ui";
import { FormTextField } from "../ui/FormTextField";

export function DestinationSection({ rosterImport }: { rosterImport: RosterImport }): ReactElement {
  const { group: selectedGroup, setGroup, groupForm } = rosterImport;
  const groups = useGroups();
  const destinations = [undefined, ...groups];
  const selectedIndex = destinations.findIndex((group) => group?.id === selectedGroup?.id);
  return (
    <Column>
      {groups.length > 0 && (
        <Section title="Add to">
          <ScrollRow role="radiogroup" label="Add to" selectedIndex={selectedIndex}>
            {destinations.map((group, index) => (
              <Chip
                key={group?.id ?? "new"}
                label={group?.name ?? "New group"}
                isSelected={index === selectedIndex}
                onPress={() => setGroup(group)}
              />
            ))}
          </ScrollRow>
        </Section>
      )}
      {!selectedGroup && (
        <FormTextField
          control={groupForm.control}
          name="name"
          label="New group name"
          placeholder="For example 5B"
          enterKeyHint="done"
        />
      )}
    </Column>
  );
}
