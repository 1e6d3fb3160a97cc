/** The outcome of parsing user input. Screens translate the error `Code` into a message. */
export type Result<Value, Code> = { ok: true; value: Value } | { ok: false; error: Code }
