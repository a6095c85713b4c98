import type { LookupResult, Product } from '@meercart/shared';
import { uniq } from 'es-toolkit';
import { ServiceError } from '../../lib/service-error';
import type { Failure } from '../upstream/collect-answers';

/** "Nothing" is an answer only when every source that was asked has said so. */
export function lookupResult(
  products: Product[],
  failures: Failure[],
): LookupResult {
  if (products.length > 0 || failures.length === 0) {
    return {
      products,
      failedSources: uniq(failures.map(({ source }) => source)),
    };
  }
  if (failures.some(({ isAddressLimit }) => isAddressLimit)) {
    throw new ServiceError(
      'rate_limited',
      'Too many new products were looked up from this address. Try again later.',
    );
  }
  throw new ServiceError(
    'source_unavailable',
    'A product database gave no answer. Try again.',
  );
}
