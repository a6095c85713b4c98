/** Something an operator can put right, in words that need no preface. */
export class InputError extends Error {}
