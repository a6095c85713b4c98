export type FailureCause =
  | 'unreachable'
  | 'slow'
  | 'bad_reply'
  /** The source itself answered 429. */
  | 'refused'
  | 'budget_spent'
  | 'address_limit'
  | 'shared_call_failed';

/** A source gave no answer. That is never the same as "not found". */
export class SourceFailure extends Error {
  constructor(
    readonly reason: FailureCause,
    readonly status?: number,
  ) {
    super(reason);
  }
}
