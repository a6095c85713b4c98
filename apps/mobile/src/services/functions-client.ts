import { errorReplySchema, type ReplyErrorCode } from '@meercart/shared';
import axios, { isAxiosError, isCancel } from 'axios';
import axiosRetry from 'axios-retry';
import { z } from 'zod';

const TIMEOUT_MS = 12_000;
const RETRY_DELAYS_MS = [1_000, 3_000];
export const MAX_ATTEMPTS = RETRY_DELAYS_MS.length + 1;

/** The function's own final answers, which asking again would not change. */
const REFUSALS = [
  'invalid_request',
  'too_large',
  'unauthenticated',
  'not_found',
] as const satisfies ReplyErrorCode[];
type Refusal = (typeof REFUSALS)[number];

type CallResult<Data> =
  | { outcome: 'answered'; data: Data }
  | { outcome: 'refused'; code: Refusal }
  | { outcome: 'failed' }
  | { outcome: 'cancelled' };

export interface Call<Data> {
  body: unknown;
  replySchema: z.ZodType<Data>;
  idToken?: string;
  signal?: AbortSignal;
  /** Told the number of the attempt that comes next, before the wait for it. */
  onRetry?: (attempt: number) => void;
}

export interface FunctionsClient {
  /** Never rejects: every way a call can end is an outcome. */
  call<Data>(name: string, call: Call<Data>): Promise<CallResult<Data>>;
}

export function createFunctionsClient(baseURL: string): FunctionsClient {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS });
  axiosRetry(http, {
    retries: RETRY_DELAYS_MS.length,
    retryDelay: (retry) => RETRY_DELAYS_MS[retry - 1] ?? 0,
    retryCondition: (error) => !isCancel(error) && !refusalIn(error),
    shouldResetTimeout: true,
  });

  return {
    async call(name, { body, replySchema, idToken, signal, onRetry }) {
      try {
        const response = await http.post<unknown>(name, body, {
          headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
          'axios-retry': { onRetry: (retry) => onRetry?.(retry + 1) },
          ...(signal && { signal }),
        });
        const { data } = answerSchema.parse(response.data);
        return { outcome: 'answered', data: replySchema.parse(data) };
      } catch (error) {
        if (isCancel(error)) return { outcome: 'cancelled' };
        const code = refusalIn(error);
        return code ? { outcome: 'refused', code } : { outcome: 'failed' };
      }
    },
  };
}

const answerSchema = z.object({ ok: z.literal(true), data: z.unknown() });

/** Goes by the reply's body, so that a proxy's or a captive portal's 404 is a failure. */
function refusalIn(error: unknown): Refusal | undefined {
  if (!isAxiosError(error)) return undefined;
  const reply = errorReplySchema.safeParse(error.response?.data);
  return REFUSALS.find((code) => code === reply.data?.error.code);
}
