import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { ServiceError } from '../lib/service-error';

const DEFAULT_MAX_BYTES = 4096;

export function parseBody<Schema extends z.ZodType>(
  request: Request,
  schema: Schema,
  maxBytes = DEFAULT_MAX_BYTES,
): z.output<Schema> {
  // The platform sets `rawBody` only when a request has a body.
  const rawBody = request.rawBody as Buffer | undefined;
  if (rawBody && rawBody.length > maxBytes) {
    throw new ServiceError(
      'too_large',
      `The request is larger than ${maxBytes} bytes.`,
    );
  }
  const parsed = schema.safeParse(request.body);
  if (!parsed.success) {
    throw new ServiceError('invalid_request', z.prettifyError(parsed.error));
  }
  return parsed.data;
}
