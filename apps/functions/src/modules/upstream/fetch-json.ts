import type { z } from 'zod';
import { CALL_DEADLINE } from './limits';
import { SourceFailure } from './source-failure';

interface JsonRequest<Schema> {
  url: string;
  headers: Record<string, string>;
  /** Makes the request a POST. */
  body?: object;
  /** A reply of any other shape is a failure. */
  schema: Schema;
  /** The statuses that carry an answer. */
  statuses?: number[];
}

export async function fetchJson<Schema extends z.ZodType>({
  url,
  headers,
  body,
  schema,
  statuses = [200],
}: JsonRequest<Schema>): Promise<z.output<Schema>> {
  const signal = AbortSignal.timeout(CALL_DEADLINE);
  const response = await fetch(url, {
    signal,
    headers,
    ...(body && {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  }).catch(() => {
    throw new SourceFailure(signal.aborted ? 'slow' : 'unreachable');
  });

  const { status } = response;
  const reply = schema.safeParse(await response.json().catch(() => null));
  if (reply.success && statuses.includes(status)) return reply.data;
  if (status === 429) throw new SourceFailure('refused', status);
  throw new SourceFailure(signal.aborted ? 'slow' : 'bad_reply', status);
}
