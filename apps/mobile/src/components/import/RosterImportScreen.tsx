import { formatCount } from "@classcourt/domain";
import { useState, type ReactElement, type ReactNode } from "react";

import { useStepBack } from "../../hooks/common/useStepBack";
import { useRosterImport } from "../../hooks/import/useRosterImport";
import { useLayout } from "../../layout/useLayout";
import { Button, ErrorNotice, Row, Screen, ScrollPane, SplitView } from "../ui";
import { DestinationSection } from "./DestinationSection";
import { MappingSection } from "./MappingSection";
import { PreviewList } from "./PreviewList";

interface RosterImportScreenProps {
  title: string;
  subtitle?: string;
  /** The bytes of a file, or pasted text. */
  input: Uint8Array | string;
  /** The preselected destination. */
  groupId?: string;
  emptyMessage: string;
  onBack(): void;
  /** The editor of pasted text. */
  children?: ReactNode;
}

/** Columns, preview and confirmation. A tablet shows them together; a phone has a step for the columns. */
export function RosterImportScreen({
  input,
  groupId,
  emptyMessage,
  onBack,
  children,
  ...headerProps
}: RosterImportScreenProps): ReactElement {
  const { isTablet } = useLayout();
  const rosterImport = useRosterImport(input, groupId);
  const { preview, group, action, confirmImport } = rosterImport;
  const isFile = typeof input !== "string";
  const initialStep = isFile ? "columns" : "preview";
  const [step, setStep] = useState<"columns" | "preview">(initialStep);

  const hasColumns =
    preview.rows.length > 0 && (isFile || !preview.isTypedList || preview.mapping.fullName === undefined);
  const hasSteps = hasColumns && !isTablet;
  const isLaterStep = hasSteps && step !== initialStep;
  const goBack = isLaterStep ? () => setStep(initialStep) : onBack;
  useStepBack(isLaterStep || isFile, goBack);

  if (hasSteps && step === "columns") {
    return (
      <Screen
        {...headerProps}
        onBack={goBack}
        footer={
          <Button variant="primary" blocksDoubleTap label="Preview" onPress={() => setStep("preview")} />
        }
      >
        <MappingSection preview={preview} />
      </Screen>
    );
  }

  const selectedCount = preview.selectedRows.size;
  // A list that is pasted from a group's screen has that group as its only destination.
  const isDestinationFixed = !isFile && groupId !== undefined && group?.id === groupId;
  const playersText = selectedCount > 0 ? formatCount(selectedCount, "player") : "players";
  const destinationText = group && !isDestinationFixed ? ` to ${group.name}` : "";
  const settings = (
    <>
      {children}
      {!isDestinationFixed && preview.rows.length > 0 && <DestinationSection rosterImport={rosterImport} />}
      {hasColumns && isTablet && <MappingSection preview={preview} />}
    </>
  );
  return (
    <Screen
      {...headerProps}
      layout="fill"
      onBack={goBack}
      footer={
        <>
          <ErrorNotice error={preview.error ?? action.error} />
          <Row align="stretch">
            {hasSteps && !isFile && (
              <Button size="large" label="Columns" onPress={() => setStep("columns")} />
            )}
            <Button
              flex
              variant="primary"
              label={`${isFile ? "Import" : "Add"} ${playersText}${destinationText}`}
              isDisabled={selectedCount === 0}
              isPending={action.isPending}
              blocksDoubleTap
              onPress={confirmImport}
            />
          </Row>
        </>
      }
    >
      {isTablet ? (
        <SplitView
          list={<ScrollPane>{settings}</ScrollPane>}
          detail={<PreviewList preview={preview} emptyMessage={emptyMessage} />}
        />
      ) : (
        <PreviewList preview={preview} emptyMessage={emptyMessage}>
          {settings}
        </PreviewList>
      )}
    </Screen>
  );
}
