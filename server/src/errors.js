/** A fault that the operator can mend. The command prints its message, with no stack trace. */
export class OperatorError extends Error {}
