import type { Group } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { Button, Column, ListRow, OptionCard, Sheet, type IconName } from "../ui";
import { ExportList } from "./ExportList";
import { getExportMenu, type ExportSubject } from "./exportMenu";

export interface SubjectChoice {
  id: string;
  name: string;
  description: string;
  subject: ExportSubject;
}

interface SubjectCardProps {
  group: Group;
  icon: IconName;
  /** What each choice is: "tournament". */
  noun: string;
  /** Not empty. The first is preselected. */
  choices: readonly SubjectChoice[];
}

/** The exports of one of `choices`, under a row that changes the choice. */
export function SubjectCard({ group, icon, noun, choices }: SubjectCardProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedChoice = choices.find(({ id }) => id === selectedId) ?? choices[0];
  const menu = getExportMenu(group, selectedChoice.subject);

  function selectChoice(id: string): void {
    setSelectedId(id);
    setIsPickerOpen(false);
  }

  const changeButton = choices.length > 1 && (
    <Button
      variant="ghost"
      label="Change"
      accessibilityLabel={`Change ${noun}`}
      onPress={() => setIsPickerOpen(true)}
    />
  );
  const header = (
    <ListRow
      isHighlighted
      icon={icon}
      title={selectedChoice.name}
      description={selectedChoice.description}
      trailing={changeButton}
    />
  );

  return (
    <>
      {menu && <ExportList key={selectedChoice.id} group={group} menu={menu} header={header} />}
      {isPickerOpen && (
        <Sheet title={`Choose a ${noun}`} subtitle={group.name} onClose={() => setIsPickerOpen(false)}>
          <Column gap="sm" role="radiogroup" aria-label={noun}>
            {choices.map(({ id, name, description }) => (
              <OptionCard
                key={id}
                title={name}
                description={description}
                isSelected={id === selectedChoice.id}
                onPress={() => selectChoice(id)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
