import { HOUR, MINUTE, SECOND } from '../../lib/durations';
import type { PublicSource } from '../catalogue/source-record';

/** No call to a source outlasts this. */
export const CALL_DEADLINE = 5 * SECOND;

/** After this, a lookup that has something to show stops waiting. */
export const SLOW_AFTER = 2 * SECOND;

export type CallKind = 'product' | 'search';
export type BudgetName = `${PublicSource}-${CallKind}`;

export interface Limit {
  /** For all shoppers together, in any stretch of `windowMs`. */
  calls: number;
  /** How many of them one address can cause. */
  perAddress: number;
  windowMs: number;
}

/** A budget with no limit is not counted. */
export type Limits = Partial<Record<BudgetName, Limit>>;

/** A call reaches its source a little after it is counted here. */
const IN_FLIGHT = CALL_DEADLINE;

/** USDA's 1,000 an hour is split, so that typing can never starve scanning. */
export const PROVIDER_LIMITS: Required<Limits> = {
  'open-product': { calls: 15, perAddress: 6, windowMs: MINUTE + IN_FLIGHT },
  'open-search': { calls: 10, perAddress: 4, windowMs: MINUTE + IN_FLIGHT },
  'usda-product': { calls: 600, perAddress: 60, windowMs: HOUR + IN_FLIGHT },
  'usda-search': { calls: 380, perAddress: 40, windowMs: HOUR + IN_FLIGHT },
};
