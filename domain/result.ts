/** A value, or a code that the screens translate. */
export type Result<Value, ErrorCode extends string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };
