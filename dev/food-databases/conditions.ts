import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler, Response } from 'express';
import { z } from 'zod';

export const sourceSchema = z.enum(['off', 'off-search', 'usda']);
export type Source = z.infer<typeof sourceSchema>;

export const behaviourSchema = z.strictObject({
  mode: z.enum(['healthy', 'slow', 'rate-limited', 'down', 'real-limits']),
  /** How long a slow source takes. */
  delayMs: z.int().min(0).max(120_000).default(20_000),
});
export type Behaviour = z.input<typeof behaviourSchema>;

type SourceState = z.output<typeof behaviourSchema> & {
  calls: number;
  /** Calls that were answered with 429. */
  overLimit: number;
};

/** A provider's published limit: so many calls since the start of the current window. */
export interface Limit {
  calls: number;
  windowStart: (now: number) => number;
}

/** How a provider words each refusal. */
export interface Refusals {
  down: (response: Response) => void;
  rateLimited: (response: Response) => void;
}

const healthy = (): SourceState => ({
  ...behaviourSchema.parse({ mode: 'healthy' }),
  calls: 0,
  overLimit: 0,
});

const allHealthy = (): Record<Source, SourceState> => ({
  off: healthy(),
  'off-search': healthy(),
  usda: healthy(),
});

export type Conditions = ReturnType<typeof createConditions>;

/** How each source has been told to behave, and what has been asked of it. */
export function createConditions() {
  let sources = allHealthy();
  const callTimes = new Map<Limit, number[]>();

  // Refused calls count too, as they do at the providers.
  function exceeds(limit: Limit): boolean {
    const now = Date.now();
    const start = limit.windowStart(now);
    const earlier = (callTimes.get(limit) ?? []).filter((at) => at >= start);
    callTimes.set(limit, [...earlier, now].slice(-limit.calls));
    return earlier.length >= limit.calls;
  }

  const gate =
    (source: Source, limit: Limit, refusals: Refusals): RequestHandler =>
    async (_request, response, next) => {
      const state = sources[source];
      const { mode } = state;
      state.calls += 1;
      if (mode === 'down') return refusals.down(response);
      if (
        mode === 'rate-limited' ||
        (mode === 'real-limits' && exceeds(limit))
      ) {
        state.overLimit += 1;
        return refusals.rateLimited(response);
      }
      if (mode === 'slow') await sleep(state.delayMs, null, { ref: false });
      next();
    };

  return {
    gate,
    behave: (source: Source, behaviour: Behaviour) => {
      Object.assign(sources[source], behaviourSchema.parse(behaviour));
    },
    report: () => structuredClone(sources),
    reset: () => {
      sources = allHealthy();
      callTimes.clear();
    },
  };
}
