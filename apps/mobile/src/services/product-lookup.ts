import {
  lookupResultSchema,
  type LookupRequest,
  type LookupResult,
} from '@meercart/shared';
import type { Call, FunctionsClient } from './functions-client';

export type LookupControls = Pick<Call<LookupResult>, 'signal' | 'onRetry'>;

export type Lookup<Found> =
  | ({ outcome: 'found' } & Found)
  | { outcome: 'not_found' }
  | { outcome: 'failed' };

/** Only the function's own answer means "not found". A cancelled lookup counts as failed. */
export async function lookUpProducts(
  functions: FunctionsClient,
  body: LookupRequest,
  controls: LookupControls,
): Promise<Lookup<LookupResult>> {
  const result = await functions.call('lookupProduct', {
    body,
    replySchema: lookupResultSchema,
    ...controls,
  });
  if (result.outcome === 'answered') {
    return { outcome: 'found', ...result.data };
  }
  const isUnknown = result.outcome === 'refused' && result.code === 'not_found';
  return { outcome: isUnknown ? 'not_found' : 'failed' };
}
