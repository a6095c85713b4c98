import { EventEmitter, once } from 'node:events';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { PublicSource } from '../catalogue/source-record';
import { createBudget } from './budget';
import {
  SLOW_AFTER,
  type BudgetName,
  type CallKind,
  type Limits,
} from './limits';
import { shareCall, type SharedCall } from './shared-call';
import { SourceFailure, type FailureCause } from './source-failure';

interface Call<Reply, Value> extends Pick<SharedCall<Value>, 'key' | 'keepMs'> {
  source: PublicSource;
  kind: CallKind;
  request: () => Promise<Reply>;
  /** Apart from `request`, so that our own writes never make a source look slow. */
  store: (reply: Reply) => Value | Promise<Value>;
}

export type Outcome<Value> =
  { ok: true; value: Value } | { ok: false; reason: FailureCause | 'internal' };

export interface Question<Value> {
  source: PublicSource;
  /** Never rejects, so it can be left to finish alone. */
  outcome: Promise<Outcome<Value>>;
  /** Settles only if the source turns out to be slow. */
  slow: Promise<unknown>;
}

export type Ask = <Reply, Value>(call: Call<Reply, Value>) => Question<Value>;

/** The one way to a source: shared with identical calls, and within its budget. */
export function askFor(
  address: string,
  firestore: Firestore,
  limits: Limits,
): Ask {
  return ({ source, kind, key, keepMs, request, store }) => {
    const name: BudgetName = `${source}-${kind}`;
    const limit = limits[name];
    const budget = limit && createBudget(firestore, name, limit);
    const events = new EventEmitter();

    const answer = shareCall(firestore, {
      key: `${name} ${key}`,
      keepMs,
      admit: async () => budget?.check(address),
      onSlow: () => events.emit('slow'),
      run: async (reportSlow) => {
        await budget?.spend(address);
        const timer = setTimeout(reportSlow, SLOW_AFTER);
        try {
          return await store(
            await request().finally(() => clearTimeout(timer)),
          );
        } catch (error) {
          if (error instanceof SourceFailure && error.reason === 'refused') {
            await budget?.pause();
          }
          throw error;
        }
      },
    });
    return {
      source,
      slow: once(events, 'slow'),
      outcome: answer.then(
        (value) => ({ ok: true, value }),
        (error: unknown) => failed(name, error),
      ),
    };
  };
}

function failed(budget: BudgetName, error: unknown): Outcome<never> {
  if (!(error instanceof SourceFailure)) {
    logger.error('Upstream call failed', error, { budget });
    return { ok: false, reason: 'internal' };
  }
  const { reason, status } = error;
  logger.warn('Source gave no answer', { budget, reason, status });
  return { ok: false, reason };
}
