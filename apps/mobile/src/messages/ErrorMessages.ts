/** One message, in the teacher's words, for each error code of `Values`. */
export type ErrorMessages<Values> = { [Code in keyof Values]: (values: Values[Code]) => string };
