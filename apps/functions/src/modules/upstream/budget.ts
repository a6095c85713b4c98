import { memoize, Mutex } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { addressDigest } from '../../lib/digest';
import {
  optimisticTransaction,
  replacing,
} from '../../lib/optimistic-transaction';
import type { BudgetName, Limit } from './limits';
import { SourceFailure } from './source-failure';

/** An instance's requests take turns, so that only instances race each other. */
const turnFor = memoize((_name: BudgetName) => new Mutex());

interface Ledger {
  calls: { at: number; caller: string }[];
  pausedUntil: number;
}

export interface Budget {
  /** Throws a `SourceFailure` if `spend` would. Writes nothing. */
  check(address: string): Promise<unknown>;
  spend(address: string): Promise<void>;
  /** Sits out one window, because refused calls count against us too. */
  pause(): Promise<unknown>;
}

/**
 * A log of recent calls in one document that every instance shares. A sliding
 * window satisfies both a source that counts by the clock and one that rolls.
 */
export function createBudget(
  firestore: Firestore,
  name: BudgetName,
  limit: Limit,
): Budget {
  const document = firestore.collection('upstreamBudgets').doc(name);

  async function check(address: string) {
    const snapshot = await document.get();
    const ledger: Ledger = { calls: [], pausedUntil: 0, ...snapshot.data() };
    const at = Date.now();
    const caller = addressDigest(address);
    const recent = ledger.calls.filter((call) => at - call.at < limit.windowMs);
    const own = recent.filter((call) => call.caller === caller);

    if (own.length >= limit.perAddress)
      throw new SourceFailure('address_limit');
    if (recent.length >= limit.calls || at < ledger.pausedUntil) {
      throw new SourceFailure('budget_spent');
    }
    return { snapshot, calls: [...recent, { at, caller }] };
  }

  return {
    check,
    async spend(address) {
      await turnFor(name).acquire();
      try {
        await optimisticTransaction(firestore, async () => {
          const { snapshot, calls } = await check(address);
          return { result: null, writes: [replacing(snapshot, { calls })] };
        });
      } finally {
        turnFor(name).release();
      }
    },
    pause: () =>
      document.set(
        { pausedUntil: Date.now() + limit.windowMs },
        { merge: true },
      ),
  };
}
