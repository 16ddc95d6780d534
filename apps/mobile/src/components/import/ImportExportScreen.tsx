import { countRosterPlayers } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useGroup, useSelectedGroup } from "../../hooks/common/useGroups";
import { useRosterFile } from "../../hooks/import/useRosterFile";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { ExportPanel } from "../export";
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  GroupPicker,
  Notice,
  Screen,
  ScrollPane,
  Section,
  SplitView
} from "../ui";
import { RosterImportScreen } from "./RosterImportScreen";

export function ImportExportScreen({ groupId }: { groupId?: string }): ReactElement {
  const { isTablet } = useLayout();
  const [exportGroup, setExportGroupId] = useSelectedGroup(groupId);
  const { file, action, pickFile, closeFile } = useRosterFile();
  const group = useGroup(groupId);
  // A list is usually a new class, and merging it into a group that has players is hard to undo.
  const importGroupId = group && countRosterPlayers(group) === 0 ? groupId : undefined;

  if (file) {
    return (
      <RosterImportScreen
        title="Import players"
        subtitle={file.fileName}
        input={file.bytes}
        groupId={importGroupId}
        emptyMessage="This file lists no players. Go back and choose another one."
        onBack={closeFile}
      />
    );
  }

  const importSection = (
    <Section title="Import">
      <Card>
        <AppText>
          Use the class list from your school software or a spreadsheet, as it is. You check the columns and
          the players before anything is saved.
        </AppText>
        <ErrorNotice error={action.error} defaultMessage="This file could not be read. Choose it again." />
        <Button
          variant="primary"
          icon="document-text-outline"
          label="Choose a CSV file"
          isPending={action.isPending}
          onPress={pickFile}
        />
        <Button
          icon="clipboard-outline"
          label="Paste a list"
          onPress={() => router.navigate(paths.toPasteList(importGroupId))}
        />
      </Card>
    </Section>
  );
  const exportSection = (
    <Section title="Export">
      {exportGroup ? (
        <>
          <GroupPicker groupId={exportGroup.id} onChange={setExportGroupId} />
          <ExportPanel groupId={exportGroup.id} />
        </>
      ) : (
        <Notice message="Once you have a group, export its players, results and grades from here." />
      )}
    </Section>
  );
  return isTablet ? (
    <Screen layout="fill" title="Import/Export">
      <SplitView
        listFraction={0.4}
        list={<ScrollPane>{importSection}</ScrollPane>}
        detail={<ScrollPane>{exportSection}</ScrollPane>}
      />
    </Screen>
  ) : (
    <Screen title="Import/Export">
      {importSection}
      {exportSection}
    </Screen>
  );
}
