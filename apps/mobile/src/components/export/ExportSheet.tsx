import type { ReactElement } from "react";

import { useGroup } from "../../hooks/common/useGroups";
import { Sheet } from "../ui";
import { ExportList } from "./ExportList";
import { getExportMenu, type ExportSubject } from "./exportMenu";

interface ExportSheetProps {
  subject: ExportSubject;
  onClose(): void;
}

export function ExportSheet({ subject, onClose }: ExportSheetProps): ReactElement | null {
  const group = useGroup(subject.groupId);
  const menu = group && getExportMenu(group, subject);
  if (!menu) return null;
  return (
    <Sheet title="Export" subtitle={menu.subjectName} onClose={onClose}>
      <ExportList group={group} menu={menu} />
    </Sheet>
  );
}
