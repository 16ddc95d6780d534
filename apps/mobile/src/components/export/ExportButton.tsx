import { useState, type ReactElement } from "react";

import { IconButton } from "../ui";
import type { ExportSubject } from "./exportMenu";
import { ExportSheet } from "./ExportSheet";

/** A header icon that opens the `ExportSheet` of `subject`. */
export function ExportButton({ subject }: { subject: ExportSubject }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Export" onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet subject={subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}
