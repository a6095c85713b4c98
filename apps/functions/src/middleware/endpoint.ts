import type { Reply, ReplyErrorCode } from '@meercart/shared';
import * as logger from 'firebase-functions/logger';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { ServiceError } from '../lib/service-error';

const HTTP_STATUS: Record<ReplyErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  source_unavailable: 503,
};

const DEFAULT_OPTIONS: HttpsOptions = {
  region: 'us-central1',
  invoker: 'public',
  cors: true,
  maxInstances: 10,
  timeoutSeconds: 30,
};

/** A Cloud Function that takes a POST and answers in the `Reply` envelope. */
export function endpoint<Data>(
  handle: (request: Request) => Promise<Data>,
  options: HttpsOptions = {},
): HttpsFunction {
  return onRequest(
    { ...DEFAULT_OPTIONS, ...options },
    async (request, response) => {
      const reply = await replyTo(request, handle);
      response
        .status(reply.ok ? 200 : HTTP_STATUS[reply.error.code])
        .json(reply);
    },
  );
}

async function replyTo<Data>(
  request: Request,
  handle: (request: Request) => Promise<Data>,
): Promise<Reply<Data>> {
  try {
    if (request.method !== 'POST') {
      throw new ServiceError('invalid_request', 'Send a POST request.');
    }
    return { ok: true, data: await handle(request) };
  } catch (error) {
    if (error instanceof ServiceError) {
      return { ok: false, error: { code: error.code, message: error.message } };
    }
    logger.error('Request failed', error);
    return {
      ok: false,
      error: { code: 'internal', message: 'Something went wrong on our side.' },
    };
  }
}
