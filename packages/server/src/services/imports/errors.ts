/** The whole input is unusable. The command changes nothing and exits with 1. */
export class InputError extends Error {}

/** One row is unusable. It is reported, and the other rows are loaded. */
export class RowError extends Error {}
