import { lookupRequestSchema } from '@meercart/shared';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../../dependencies';
import { clientAddress } from '../../middleware/client-address';
import { endpoint } from '../../middleware/endpoint';
import { parseBody } from '../../middleware/parse-body';
import { lookUp } from './lookup';

export function createLookupProduct({
  firestore,
  lookupSettings,
  lookupSecrets = [],
}: Pick<Dependencies, 'firestore' | 'lookupSettings' | 'lookupSecrets'>) {
  return endpoint(
    async (request) => {
      const body = parseBody(request, lookupRequestSchema);
      const address = clientAddress(request);
      const result = await lookUp(body, address, firestore, lookupSettings());
      // What was looked for says too much about a shopper to be logged.
      logger.info('Lookup answered', {
        by: body.by,
        products: result.products.length,
        failedSources: result.failedSources,
      });
      return result;
    },
    {
      secrets: lookupSecrets,
      memory: '512MiB',
      concurrency: 40,
      maxInstances: 50,
    },
  );
}
