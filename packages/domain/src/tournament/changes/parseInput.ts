import * as v from "valibot";

import { DomainError } from "../../common";

/** Throws `inputInvalid`, with the path of the first offending field, when `value` does not match `schema`. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  parameterName: string
): Output {
  const { success, output, issues } = v.safeParse(schema, value);
  if (success) return output;
  const [{ path = [], input, message }] = issues;
  const field = [parameterName, ...path.map(({ key }) => key)].join(".");
  throw new DomainError(
    "inputInvalid",
    { field },
    `${field} ${JSON.stringify(input)} is invalid: ${message}`
  );
}
