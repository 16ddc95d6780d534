import { assertRosterSize, parseRoster } from "@classcourt/domain/csv";
import { useState } from "react";

import { useApp } from "../../providers/AppProvider";
import type { PickedFile } from "../../services/Services";
import { useAction, type Action } from "../common/useAction";

interface RosterFile {
  fileName: string;
  bytes: Uint8Array;
}

interface RosterFileChoice {
  file: RosterFile | undefined;
  action: Action;
  pickFile(): Promise<void>;
  closeFile(): void;
}

/** Rejects for a file that is past the limits or is not text. */
async function readRosterFile(pickedFile: PickedFile): Promise<RosterFile> {
  assertRosterSize(pickedFile.byteCount);
  const bytes = await pickedFile.readBytes();
  parseRoster(bytes);
  return { fileName: pickedFile.fileName, bytes };
}

export function useRosterFile(): RosterFileChoice {
  const { files } = useApp().services;
  const action = useAction("inline");
  const [file, setFile] = useState<RosterFile>();

  async function pickFile(): Promise<void> {
    await action.runAction(async () => {
      const pickedFile = await files.pickFile();
      // The picker's copy holds the unmapped columns, such as health notes, so it must not stay on the device.
      if (pickedFile) setFile(await readRosterFile(pickedFile).finally(() => files.clearCache()));
    });
  }

  return { file, action, pickFile, closeFile: () => setFile(undefined) };
}
