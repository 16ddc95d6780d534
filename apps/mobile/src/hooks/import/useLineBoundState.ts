import { useState } from "react";

/** State that refers to the lines of `input`. It is undefined once pasted text gains or loses a line. */
export function useLineBoundState<Value>(
  input: Uint8Array | string
): [Value | undefined, (value: Value) => void] {
  const lineCount = typeof input === "string" ? input.split("\n").length : 0;
  const [state, setState] = useState<{ lineCount: number; value?: Value }>({ lineCount });
  if (state.lineCount !== lineCount) setState({ lineCount });
  return [state.value, (value) => setState({ lineCount, value })];
}
