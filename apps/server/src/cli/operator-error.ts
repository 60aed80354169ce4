/** A failure that whoever runs the command can mend. Its message says how, and no stack is shown. */
export class OperatorError extends Error {}
