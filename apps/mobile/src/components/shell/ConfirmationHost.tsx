import type { ReactElement } from "react";

import { useFeedback } from "../../state/feedback";
import { AppText, Button, Row, Sheet } from "../ui";

export function ConfirmationHost(): ReactElement | null {
  const confirmation = useFeedback((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive, resolve } = confirmation;
  return (
    <Sheet
      title={title}
      onClose={() => resolve(false)}
      footer={
        <Row wrap>
          <Button flex size="large" label={cancelLabel} onPress={() => resolve(false)} />
          <Button
            flex
            variant={isDestructive ? "destructive" : "primary"}
            label={confirmLabel}
            onPress={() => resolve(true)}
          />
        </Row>
      }
    >
      <AppText variant="input">{message}</AppText>
    </Sheet>
  );
}
