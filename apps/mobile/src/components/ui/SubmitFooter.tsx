import type { ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { Button, type ButtonProps } from "./Button";
import { ErrorNotice } from "./Notice";

interface SubmitFooterProps extends Pick<ButtonProps, "label" | "variant" | "isDisabled"> {
  onSubmit(): Promise<unknown>;
}

/** A sheet's main button, below the error of its last attempt. */
export function SubmitFooter({
  variant = "primary",
  onSubmit,
  ...buttonProps
}: SubmitFooterProps): ReactElement {
  const { runAction, isPending, error } = useAction("inline");
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        {...buttonProps}
        variant={variant}
        isPending={isPending}
        blocksDoubleTap
        onPress={() => runAction(onSubmit)}
      />
    </>
  );
}
