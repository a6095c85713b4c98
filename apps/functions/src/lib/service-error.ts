import type { ReplyErrorCode } from '@meercart/shared';

/** A refusal that the caller may read. Any other error is answered as `internal`. */
export class ServiceError extends Error {
  constructor(
    readonly code: ReplyErrorCode,
    message: string,
  ) {
    super(message);
  }
}
