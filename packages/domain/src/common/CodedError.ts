/** An error that the app words from its `code` and `values`. `message` is for developers. */
export class CodedError<Code extends string, Values> extends Error {
  readonly code: Code;
  readonly values: Values;

  constructor(code: Code, values: Values, message: string) {
    super(message);
    this.code = code;
    this.values = values;
  }
}
