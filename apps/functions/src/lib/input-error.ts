/** Something an operator can put right. A command prints its message, with no stack. */
export class InputError extends Error {}
