/** The outcome of parsing user input. Screens translate `errorCode` into the cause. */
export type ParseResult<Value, ErrorCode extends string = string> =
  { value: Value } | { errorCode: ErrorCode };
