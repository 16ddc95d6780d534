import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { Button, IconButton, Row } from "../ui";
import type { BoardSheetName } from "./options/BoardSheetName";

interface BoardActionsProps {
  isRunning: boolean;
  isSideBySide: boolean;
  /** Absent when two boards cannot be shown. */
  onChangeSideBySide?(isSideBySide: boolean): void;
  onOpenSheet(sheetName: BoardSheetName): void;
}

/** The buttons of the board's header. */
export function BoardActions({
  isRunning,
  isSideBySide,
  onChangeSideBySide,
  onOpenSheet
}: BoardActionsProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Row gap={isTablet ? "sm" : "none"}>
      {onChangeSideBySide && (
        <Button
          icon={isSideBySide ? "tablet-landscape-outline" : "book-outline"}
          label={isSideBySide ? "One board" : "Both boards"}
          onPress={() => onChangeSideBySide(!isSideBySide)}
        />
      )}
      {isTablet && isRunning && (
        <Button icon="flag-outline" label="Finish now" onPress={() => onOpenSheet("finish")} />
      )}
      <IconButton icon="search" label="Find a player" onPress={() => onOpenSheet("findPlayer")} />
      <IconButton icon="ellipsis-vertical" label="Options" onPress={() => onOpenSheet("options")} />
    </Row>
  );
}
