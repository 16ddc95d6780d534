import type { z } from "zod";

import { DomainError } from "../../common";

/** Throws `inputInvalid`, with the path of the first offending field, when `value` does not match `schema`. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown, parameterName: string): Output {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  if (!error) return data;
  const [{ path, input, message }] = error.issues;
  const field = [parameterName, ...path].join(".");
  throw new DomainError(
    "inputInvalid",
    { field },
    `${field} ${JSON.stringify(input)} is invalid: ${message}`
  );
}
