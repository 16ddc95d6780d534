import { formatCount } from "@classcourt/domain";
import {
  renderClipboardText,
  type ClipboardForm,
  type SchoolExportOptions,
  type SchoolList
} from "@classcourt/domain/report";
import type { ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { useApp } from "../../providers/AppProvider";
import { showToast } from "../../state/feedback";
import { ErrorNotice, Icon, ListCard, ListRow, Notice, Sheet } from "../ui";

const COPY_ICON = <Icon name="copy-outline" color="accentText" />;

interface SchoolCopySheetProps {
  list: SchoolList;
  options: SchoolExportOptions;
  onClose(): void;
}

export function SchoolCopySheet({ list, options, onClose }: SchoolCopySheetProps): ReactElement {
  const { clipboard } = useApp().services;
  const { runAction, error } = useAction("inline");
  const lineCountText = formatCount(list.rows.length, "line");

  async function copyLines(form: ClipboardForm): Promise<void> {
    if (!(await runAction(() => clipboard.writeText(renderClipboardText(list, form, options))))) return;
    onClose();
    showToast({ message: `${lineCountText} copied` });
  }

  return (
    <Sheet title={`Copy ${lineCountText}`} subtitle="One per player, by last name" onClose={onClose}>
      <ErrorNotice error={error} defaultMessage="Nothing was copied. Try again, or export the CSV." />
      <ListCard>
        <ListRow
          trailing={COPY_ICON}
          title="Names and values"
          description="Two columns"
          onPress={() => copyLines("namesAndValues")}
        />
        <ListRow
          trailing={COPY_ICON}
          title="Values only"
          description="One column"
          onPress={() => copyLines("valuesOnly")}
        />
      </ListCard>
      <Notice
        message={`Check that the class has ${formatCount(list.rows.length, "player")} in your school software, in the same order. One missing line would shift every value below it.`}
      />
    </Sheet>
  );
}
