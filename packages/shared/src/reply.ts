import { z } from 'zod';

const REPLY_ERROR_CODES = [
  'invalid_request',
  'too_large',
  'unauthenticated',
  'not_found',
  'rate_limited',
  'source_unavailable',
  'internal',
] as const;
export type ReplyErrorCode = (typeof REPLY_ERROR_CODES)[number];

export const errorReplySchema = z.object({
  ok: z.literal(false),
  error: z.object({ code: z.enum(REPLY_ERROR_CODES), message: z.string() }),
});
type ErrorReply = z.infer<typeof errorReplySchema>;

/** The one envelope that every Cloud Function answers in. */
export type Reply<Data> = { ok: true; data: Data } | ErrorReply;
