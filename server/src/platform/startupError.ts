/** Something that the operator can put right. The command prints it as one line, without a stack. */
export class StartupError extends Error {}
