import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { PublicSource } from '../catalogue/source-record';
import { createBudget } from './budgets';
import type { BudgetName, CallKind, Limits } from './limits';
import { shareCall, type SharedCall } from './shared-call';
import { SourceFailure, type FailureCause } from './source-failure';

interface Call<Value> extends Omit<SharedCall<Value>, 'admit'> {
  source: PublicSource;
  kind: CallKind;
}

export type Outcome<Value> =
  { ok: true; value: Value } | { ok: false; reason: FailureCause | 'internal' };

/** A question put to a source. Its outcome never rejects, so it can be left to finish alone. */
export interface Question<Value> {
  source: PublicSource;
  outcome: Promise<Outcome<Value>>;
}

export type Ask = <Value>(call: Call<Value>) => Question<Value>;

/** The one way to a source: shared with identical calls, and within its budget. */
export function askFor(
  address: string,
  firestore: Firestore,
  limits: Limits,
): Ask {
  return ({ source, kind, key, keepMs, run }) => {
    const name: BudgetName = `${source}-${kind}`;
    const limit = limits[name];
    const budget = limit && createBudget(firestore, name, limit);

    const answer = shareCall(firestore, {
      key: `${name} ${key}`,
      keepMs,
      admit: async () => budget?.check(address),
      run: async () => {
        await budget?.spend(address);
        return run().catch(async (error: unknown) => {
          if (error instanceof SourceFailure && error.reason === 'refused') {
            await budget?.pause();
          }
          throw error;
        });
      },
    });
    return {
      source,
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
