/** Deep equality for JSON values whose keys are in the same order. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
