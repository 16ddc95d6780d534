import type { ComponentProps, ReactElement } from "react";

import { requestDiscard } from "../../hooks/common/requestDiscard";
import type { Action } from "../../hooks/common/useAction";
import { Button, ErrorNotice, Row, Sheet } from "../ui";

interface FormSheetProps extends Omit<ComponentProps<typeof Sheet>, "footer"> {
  action: Action;
  hasUnsavedChanges: boolean;
  closeLabel: string;
  submitLabel: string;
  onSubmit(): void;
}

/** A sheet around a form, which asks before it closes with unsaved changes. */
export function FormSheet({
  action,
  closeLabel,
  submitLabel,
  onSubmit,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const requestClose = (): Promise<void> => requestDiscard(sheetProps.hasUnsavedChanges, sheetProps.onClose);

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={action.error} />
          <Row align="stretch">
            <Button flex size="large" label={closeLabel} onPress={requestClose} />
            <Button
              flex
              variant="primary"
              blocksDoubleTap
              label={submitLabel}
              isPending={action.isPending}
              onPress={onSubmit}
            />
          </Row>
        </>
      }
    />
  );
}
